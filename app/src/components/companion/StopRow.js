import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../AppText.js';
import { STOP_ICONS } from './stopIcons.js';
import { useDescribeOffLine } from './useDescribeOffLine.js';
import { ListRow } from '../ListRow.js';
import { useFormat } from '../../i18n/useFormat.js';
import { colors, radii, spacing } from '../../theme/index.js';

/** A stop with its distance from `fromM`. The chosen one also shows its opening hours. */
export function StopRow({ stop: { place, alongM, offM }, fromM, townName, isChosen, ...rowProps }) {
  const { t } = useTranslation();
  const format = useFormat();
  const describeOffLine = useDescribeOffLine();
  const kindName = t(`companion.kinds.${place.type}`);
  const facts = [
    townName ?? (place.name && kindName),
    describeOffLine(offM),
    isChosen && place.openingHours,
  ];

  return (
    <ListRow
      testID={`stop-${place.type}`}
      icon={STOP_ICONS[place.type]}
      title={place.name ?? kindName}
      subtitle={facts.filter(Boolean).join(' · ')}
      trailing={<AppText variant="strong">{format.distance(Math.max(0, alongM - fromM))}</AppText>}
      style={[styles.row, isChosen && styles.chosen]}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.sm, borderRadius: radii.md },
  chosen: { backgroundColor: colors.accentTint },
});
