import Building from 'lucide-react-native/icons/building';
import House from 'lucide-react-native/icons/house';
import Landmark from 'lucide-react-native/icons/landmark';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Mountain from 'lucide-react-native/icons/mountain';
import Route from 'lucide-react-native/icons/route';
import Signpost from 'lucide-react-native/icons/signpost';
import Tent from 'lucide-react-native/icons/tent';
import TrainFront from 'lucide-react-native/icons/train-front';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CATEGORY_ICONS } from '../../components/highlight/categoryIcons.js';
import { ListRow } from '../../components/ListRow.js';
import { useFormat } from '../../i18n/useFormat.js';
import { colors, spacing } from '../../theme/index.js';

const TYPE_ICONS = {
  city: Building,
  town: Building,
  village: House,
  suburb: House,
  hamlet: House,
  station: TrainFront,
  peak: Mountain,
  lake: Waves,
  campsite: Tent,
  sight: Landmark,
  street: Signpost,
  region: MapIcon,
  tour: Route,
};

export function ResultRow({ result, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { name, type, category, near, distanceM } = result;
  // A newer server may know types that this app does not.
  const typeName = t([`search.types.${type}`, 'search.types.place']);

  return (
    <ListRow
      icon={CATEGORY_ICONS[category] ?? TYPE_ICONS[type] ?? MapPin}
      title={name}
      subtitle={near ? `${typeName} · ${near}` : typeName}
      value={distanceM === null ? null : format.distance(distanceM)}
      trailing={null}
      onPress={onPress}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    gap: spacing.lg,
    marginHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
});
