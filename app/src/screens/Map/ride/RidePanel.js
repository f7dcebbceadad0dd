import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import Signpost from 'lucide-react-native/icons/signpost';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { Figures } from '../../../components/Figures.js';
import { Notice } from '../../../components/Notice.js';
import { RoundButton } from '../../../components/RoundButton.js';
import { ElevationChart } from '../../../components/tour/ElevationChart.js';
import { useConfirm } from '../../../components/useConfirm.js';
import { useStageName } from '../../../components/companion/useStageName.js';
import { useRide } from '../../../data/companion/useRide.js';
import { useFormat } from '../../../i18n/useFormat.js';
import { spacing } from '../../../theme/index.js';
import { NextClimb } from './NextClimb.js';

const PROFILE_HEIGHT = 84;

export function RidePanel({ isCollapsed }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { stage, tourName, guide, progress, end } = useRide();
  const stageName = useStageName(tourName, stage?.day);

  async function handleEnd() {
    const isConfirmed = await confirm({
      title: t('companion.ride.endQuestion'),
      message: t('companion.ride.endMessage'),
      confirmLabel: t('companion.ride.end'),
    });
    if (isConfirmed) end();
  }

  if (!stage) return null;

  const { toGoM, ascentToGoM, nextClimb, hasArrived } = guide.outlookAt(progress.alongM);
  const showsHeights = !isCollapsed && ascentToGoM !== null;

  if (hasArrived) {
    return (
      <Notice
        tone="success"
        icon={Flag}
        title={t('companion.ride.arrived')}
        message={stageName}
        actionLabel={t('common.done')}
        onAction={end}
      />
    );
  }

  return (
    <View style={styles.section}>
      {!isCollapsed && (
        <AppText variant="eyebrow" tone="muted" numberOfLines={1}>
          {stageName}
        </AppText>
      )}
      <View style={styles.row}>
        <Figures
          isSmall={isCollapsed}
          style={styles.figures}
          items={[
            { label: t('companion.ride.toGo'), ...format.distanceParts(toGoM) },
            { label: t('companion.ride.toClimb'), ...format.heightParts(ascentToGoM) },
          ]}
        />
        <RoundButton
          kind="accent"
          icon={Signpost}
          label={t('companion.ahead.title')}
          onPress={() => navigation.navigate('Ahead', { stage })}
        />
        <RoundButton icon={X} label={t('companion.ride.end')} onPress={handleEnd} />
      </View>
      {showsHeights && <NextClimb climb={nextClimb} />}
      {showsHeights && (
        <ElevationChart
          track={guide.course.track}
          height={PROFILE_HEIGHT}
          markedM={progress.alongM}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  figures: { flex: 1 },
});
