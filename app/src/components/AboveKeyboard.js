import { KeyboardAvoidingView } from 'react-native';
import { useScreenInsets } from './useScreenInsets.js';

/**
 * Keeps its content above the keyboard. The strip that the content leaves free for the home bar may
 * go under the keyboard, since a small phone needs that room for the field.
 */
export function AboveKeyboard({ style, children }) {
  const { bottom } = useScreenInsets();

  return (
    <KeyboardAvoidingView
      testID="above-keyboard"
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={style}
    >
      {children}
    </KeyboardAvoidingView>
  );
}
