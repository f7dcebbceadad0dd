import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RoundButton } from '../../../components/RoundButton.js';
import { useRecordingControls } from '../../../data/recording/useRecording.js';
import { FinishSheet } from './FinishSheet.js';

const PauseIcon = props => <Pause {...props} fill={props.color} />;
const PlayIcon = props => <Play {...props} fill={props.color} />;
const StopIcon = props => <Square {...props} fill={props.color} strokeWidth={0} />;

/** Stop pauses the ride while its sheet is open. Closing the sheet leaves all as it was before. */
export function RecordingButtons({ isRecording }) {
  const { t } = useTranslation();
  const { pause, resume } = useRecordingControls();
  const [stop, setStop] = useState(null);

  function handleStop() {
    setStop({ wasRecording: isRecording });
    pause();
  }

  function handleClose() {
    setStop(null);
    if (stop.wasRecording) resume();
  }

  return (
    <>
      {isRecording ? (
        <RoundButton icon={PauseIcon} label={t('recording.pause')} onPress={pause} />
      ) : (
        <RoundButton kind="accent" icon={PlayIcon} label={t('recording.resume')} onPress={resume} />
      )}
      <RoundButton kind="danger" icon={StopIcon} label={t('recording.stop')} onPress={handleStop} />
      <FinishSheet isOpen={stop !== null} onClose={handleClose} />
    </>
  );
}
