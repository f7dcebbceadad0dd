import { createContext, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/index.js';

const InRowContext = createContext(false);

export const useIsInButtonRow = () => useContext(InRowContext);

/** Round buttons beside pills, which share the width that is left. */
export function ButtonRow({ children, style }) {
  return (
    <InRowContext value={true}>
      <View style={[styles.row, style]}>{children}</View>
    </InRowContext>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
