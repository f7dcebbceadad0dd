import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { LoadingState } from '../../../components/LoadingState.js';
import { Notice } from '../../../components/Notice.js';
import { PillButton } from '../../../components/PillButton.js';
import { RoundButton } from '../../../components/RoundButton.js';
import {
  useCanRecordInBackground,
  useHasRecording,
  useLiveRecording,
  useRecordingControls,
} from '../../../data/recording/useRecording.js';
import { spacing } from '../../../theme/index.js';
import { DiscardButton } from './DiscardButton.js';
import { FinishSheet } from './FinishSheet.js';
import { RecordingFigures } from './RecordingFigures.js';
import { RecordingHeading } from './RecordingHeading.js';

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

/** Stopping pauses the ride while its sheet is open. Closing the sheet leaves all as it was. */
function StopButton({ isRecording }) {
  const { t } = useTranslation();
  const { pause, resume } = useRecordingControls();
  const [stop, setStop] = useState(null);

  function handlePress() {
    setStop({ wasRecording: isRecording });
    pause();
  }

  function handleClose() {
    setStop(null);
    if (stop.wasRecording) resume();
  }

  return (
    <>
      <RoundButton kind="danger" icon={Square} label={t('recording.stop')} onPress={handlePress} />
      <FinishSheet isOpen={stop !== null} onClose={handleClose} />
    </>
  );
}

function PauseButton({ isRecording, isRound }) {
  const { t } = useTranslation();
  const { pause, resume } = useRecordingControls();

  const action = isRecording
    ? { icon: Pause, label: t('recording.pause'), onPress: pause }
    : { icon: Play, label: t('recording.resume'), onPress: resume };

  if (isRound) return <RoundButton kind={isRecording ? 'grey' : 'accent'} {...action} />;
  return <PillButton isCompact kind={isRecording ? 'plain' : 'accent'} {...action} />;
}

function LivePanel({ isCollapsed }) {
  const { t } = useTranslation();
  const { status, problem, isGpsWeak, figures } = useLiveRecording();
  const canRecordInBackground = useCanRecordInBackground();

  const isRecording = status === 'recording';

  if (status === 'recovering') return <LoadingState label={t('recording.recovering')} />;
  if (status === 'unreadable') return <UnreadableRide />;

  return (
    <View style={styles.panel}>
      <View style={styles.row}>
        <RecordingHeading
          isRecording={isRecording}
          isGpsWeak={isGpsWeak}
          durationS={figures.durationS}
        />
        {isCollapsed && (
          <RecordingFigures isSmall figures={figures} names={['distance']} style={styles.inRow} />
        )}
        <PauseButton isRecording={isRecording} isRound={isCollapsed} />
        <StopButton isRecording={isRecording} />
      </View>
      {problem && (
        <Notice
          tone={problem === 'restart' ? 'info' : 'warning'}
          title={t(`recording.problems.${problem}.title`)}
          message={!isCollapsed && t(`recording.problems.${problem}.message`)}
        />
      )}
      {!isCollapsed && (
        <>
          <RecordingFigures figures={figures} names={['distance', 'speed', 'ascent']} />
          <RecordingFigures isSmall figures={figures} names={['average']} />
        </>
      )}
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
  panel: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  inRow: { flexGrow: 1, flexShrink: 1 },
});
