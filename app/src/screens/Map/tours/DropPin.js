import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { MapPin } from '../../../components/map/MapPin.js';
import { colors, sizes } from '../../../theme/index.js';

const SIZE = { width: sizes.target, height: sizes.target };
const DROP = 'M24 46.5C20 40 8 30.5 8 19a16 16 0 0 1 32 0c0 11.5-12 21-16 27.5Z';

/** A coloured drop with an icon, whose tip stands on the position. */
export function DropPin({ icon: Icon, colour, ...pinProps }) {
  return (
    <MapPin size={SIZE} anchor="bottom" level="foreground" redrawKey={colour} {...pinProps}>
      <Svg {...SIZE}>
        <Path d={DROP} fill={colour} stroke={colors.white} strokeWidth={2} strokeLinejoin="round" />
      </Svg>
      <View style={styles.icon}>
        <Icon color={colors.white} size={sizes.smallIcon} strokeWidth={2.25} />
      </View>
    </MapPin>
  );
}

const styles = StyleSheet.create({
  icon: { position: 'absolute', top: 10 },
});
