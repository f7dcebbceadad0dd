import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { LoadingState } from '../../../components/LoadingState.js';
import { Notice } from '../../../components/Notice.js';
import {
  useCanRecordInBackground,
  useHasRecording,
  useLiveRecording,
  useRecordingControls,
} from '../../../data/recording/useRecording.js';
import { useFormat } from '../../../i18n/useFormat.js';
import { sizes, spacing } from '../../../theme/index.js';
import { DiscardButton } from './DiscardButton.js';
import { RecordingButtons } from './RecordingButtons.js';
import { RecordingFigure } from './RecordingFigure.js';
import { RecordingStatus } from './RecordingStatus.js';

function UnreadableRide() {
  const { t } = useTranslation();
  const { recover } = useRecordingControls();

  return (
    <View style={styles.panel}>
      <Notice
        tone="danger"
        message={t('recording.unreadable')}
        actionLabel={t('common.retry')}
        onAction={recover}
      />
      <DiscardButton />
    </View>
  );
}

function LivePanel({ isCollapsed }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { status, problem, isGpsWeak, figures } = useLiveRecording();
  const canRecordInBackground = useCanRecordInBackground();

  const isRecording = status === 'recording';
  const distance = { name: 'distance', ...format.distanceParts(figures.distanceM) };
  const average = { name: 'average', ...format.speedParts(figures.averageMs) };

  if (status === 'recovering') return <LoadingState label={t('recording.recovering')} />;
  if (status === 'unreadable') return <UnreadableRide />;

  return (
    <View style={styles.panel}>
      <RecordingStatus isRecording={isRecording} isGpsWeak={isGpsWeak} />
      {problem && (
        <Notice
          tone={problem === 'restart' ? 'info' : 'warning'}
          title={t(`recording.problems.${problem}.title`)}
          message={t(`recording.problems.${problem}.message`)}
        />
      )}
      {!isCollapsed && (
        <View style={styles.row}>
          <RecordingFigure {...distance} />
          <RecordingFigure name="speed" {...format.speedParts(figures.speedMs)} />
          <RecordingFigure name="ascent" {...format.heightParts(figures.ascentM)} />
        </View>
      )}
      <View style={styles.row}>
        <RecordingFigure isSmall name="time" value={format.duration(figures.durationS)} />
        <RecordingFigure isSmall {...(isCollapsed ? distance : average)} />
        <View style={[styles.row, styles.buttons]}>
          <RecordingButtons isRecording={isRecording} />
        </View>
      </View>
      {!isCollapsed && isRecording && !canRecordInBackground && (
        <AppText variant="caption" tone="muted">
          {t('recording.foregroundOnly')}
        </AppText>
      )}
    </View>
  );
}

export function RecordingPanel({ isCollapsed }) {
  return useHasRecording() ? <LivePanel isCollapsed={isCollapsed} /> : null;
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  buttons: { flex: 1, minWidth: 2 * sizes.target + spacing.sm, justifyContent: 'space-between' },
});
