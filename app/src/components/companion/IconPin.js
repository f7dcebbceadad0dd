import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../../theme/index.js';
import { MapPin } from '../map/MapPin.js';

const TARGET = { width: sizes.target, height: sizes.target };

/** An icon on an ink disc, standing on the map. */
export function IconPin({ icon: Icon, ...pinProps }) {
  return (
    <MapPin size={TARGET} level="foreground" redrawKey={Icon.displayName} {...pinProps}>
      <View style={styles.disc}>
        <Icon color={colors.white} size={sizes.smallIcon} />
      </View>
    </MapPin>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.white,
    backgroundColor: colors.ink,
  },
});
