import { PortalHost, PortalProvider } from '@gorhom/portal';
import { createContext, useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

export const SHEET_HOST_NAME = 'sheets';

const OpenCountContext = createContext(null);

/** Hides the screens from screen readers for as long as the calling sheet is mounted. */
export function useCoverScreens() {
  const setOpenCount = useContext(OpenCountContext);
  useEffect(() => {
    setOpenCount(count => count + 1);
    return () => setOpenCount(count => count - 1);
  }, [setOpenCount]);
}

/**
 * Draws sheets above the screens and the tab bar. They are not native modals, because iOS cannot
 * present one of those while another, or a system picker, is still closing.
 */
export function SheetHost({ children }) {
  const [openCount, setOpenCount] = useState(0);

  return (
    <OpenCountContext value={setOpenCount}>
      <PortalProvider shouldAddRootHost={false}>
        <View aria-hidden={openCount > 0} collapsable={false} style={styles.screens}>
          {children}
        </View>
        <PortalHost name={SHEET_HOST_NAME} />
      </PortalProvider>
    </OpenCountContext>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
