import { StyleSheet, View } from 'react-native';
import { sizes } from '../theme/index.js';
import { useIsWide } from './useIsWide.js';
import { useScreenInsets } from './useScreenInsets.js';

/** A list that fills a phone's screen, and on a tablet is a column beside its `map`. */
export function ListBesideMap({ map, children }) {
  const { left, right } = useScreenInsets();
  const hasMap = useIsWide() && Boolean(map);

  return (
    <View style={styles.screen}>
      <View style={hasMap ? { width: sizes.sideColumn + left + right } : styles.fill}>
        {children}
      </View>
      {hasMap && map}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
});
