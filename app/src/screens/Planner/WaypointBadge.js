import Flag from 'lucide-react-native/icons/flag';
import { StyleSheet, Text, View } from 'react-native';
import { colors, radii } from '../../theme/index.js';

export const BADGE_DP = 30;

export function WaypointBadge({ number, isFinish }) {
  return (
    <View style={[styles.badge, isFinish && styles.finish]}>
      {isFinish ? (
        <Flag color={colors.white} fill={colors.white} size={14} />
      ) : (
        <Text allowFontScaling={false} style={styles.number}>
          {number}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: BADGE_DP,
    height: BADGE_DP,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.white,
    backgroundColor: colors.accent,
  },
  finish: { backgroundColor: colors.ink },
  number: { fontSize: 14, fontWeight: '800', color: colors.white },
});
