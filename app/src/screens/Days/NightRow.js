import Moon from 'lucide-react-native/icons/moon';
import { useTranslation } from 'react-i18next';
import { STOP_ICONS } from '../../components/companion/stopIcons.js';
import { useDescribeOffLine } from '../../components/companion/useDescribeOffLine.js';
import { ListRow } from '../../components/ListRow.js';
import { PillButton } from '../../components/PillButton.js';

export function NightRow({ night: { alongM, bed }, unmapped, onMove }) {
  const { t } = useTranslation();
  const describeOffLine = useDescribeOffLine();
  const isUnmapped = unmapped.some(({ fromM, toM }) => fromM <= alongM && alongM <= toM);

  const texts = bed
    ? {
        icon: STOP_ICONS[bed.type],
        title: bed.name ?? t(`companion.kinds.${bed.type}`),
        subtitle: describeOffLine(bed.offM),
      }
    : {
        icon: Moon,
        title: t('companion.days.overnightStop'),
        subtitle: t(isUnmapped ? 'companion.days.noMapHere' : 'companion.days.noBedHere'),
      };

  return (
    <ListRow
      {...texts}
      trailing={
        <PillButton
          kind="plain"
          isCompact
          label={t('companion.days.move')}
          aria-label={t('companion.days.moveNight')}
          onPress={onMove}
        />
      }
    />
  );
}
