import { PortalHost, PortalProvider } from '@gorhom/portal';
import { createContext, useContext, useEffect, useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';

export const SHEET_HOST_NAME = 'sheets';

const OpenSheetsContext = createContext(null);

/** Counts the calling sheet as open while it is mounted, and says whether another lies over it. */
export function useIsCoveredSheet() {
  const id = useId();
  const [openIds, setOpenIds] = useContext(OpenSheetsContext);
  useEffect(() => {
    setOpenIds(ids => [...ids, id]);
    return () => setOpenIds(ids => ids.filter(other => other !== id));
  }, [id, setOpenIds]);
  return openIds.slice(0, -1).includes(id);
}

/**
 * Draws sheets above the screens and the tab bar. They are not native modals, because iOS cannot
 * present one of those while another, or a system picker, is still closing.
 */
export function SheetHost({ children }) {
  const [openIds, setOpenIds] = useState([]);

  return (
    <OpenSheetsContext value={[openIds, setOpenIds]}>
      <PortalProvider shouldAddRootHost={false}>
        <View aria-hidden={openIds.length > 0} collapsable={false} style={styles.screens}>
          {children}
        </View>
        <PortalHost name={SHEET_HOST_NAME} />
      </PortalProvider>
    </OpenSheetsContext>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
