import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The edges that a screen must keep clear. In a tab, the tab bar already clears the home bar. */
export function useScreenInsets() {
  const insets = useSafeAreaInsets();
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  return isInTab ? { ...insets, bottom: 0 } : insets;
}
