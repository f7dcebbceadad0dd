import { act, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { AboveKeyboard } from './AboveKeyboard.js';

const SCREEN = { x: 0, y: 0, width: 360, height: 640 };
const KEYBOARD_DP = 280;

async function openKeyboard({ homeBarDp }) {
  await renderAsync(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: homeBarDp, left: 0 }}>
      <AboveKeyboard />
    </SafeAreaInsetsContext>,
  );
  const view = screen.getByTestId('above-keyboard');
  await fireEventAsync(view, 'layout', { persist() {}, nativeEvent: { layout: SCREEN } });
  await act(async () => {
    DeviceEventEmitter.emit(Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow', {
      endCoordinates: { screenY: SCREEN.height - KEYBOARD_DP },
    });
  });
  return view;
}

test('content rises by the height of the keyboard', async () => {
  expect(await openKeyboard({ homeBarDp: 0 })).toHaveStyle({ paddingBottom: KEYBOARD_DP });
});

test('the strip for the home bar goes under the keyboard', async () => {
  expect(await openKeyboard({ homeBarDp: 48 })).toHaveStyle({ paddingBottom: KEYBOARD_DP - 48 });
});
