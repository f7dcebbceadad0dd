import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** `goToTab(name, params)` closes any stacked screens and shows that tab. */
export function useGoToTab() {
  const navigation = useNavigation();
  return useCallback(
    (screen, params) => navigation.navigate('Tabs', { screen, params }, { pop: true }),
    [navigation],
  );
}
