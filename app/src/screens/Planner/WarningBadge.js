import Footprints from 'lucide-react-native/icons/footprints';
import Ship from 'lucide-react-native/icons/ship';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme/index.js';

const ICONS = { steps: TriangleAlert, pushing: Footprints, ferry: Ship };

export function WarningBadge({ kind }) {
  const Icon = ICONS[kind];

  return (
    <View style={styles.badge}>
      <Icon color={colors.ink} size={16} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { padding: spacing.xs, borderRadius: radii.sm, backgroundColor: colors.warning },
});
