import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { useFormat } from '../../../i18n/useFormat.js';
import { colors, radii, spacing } from '../../../theme/index.js';

/** What the recorder is doing, over the time that it has run. */
export function RecordingHeading({ isRecording, isGpsWeak, durationS }) {
  const { t } = useTranslation();
  const time = useFormat().duration(durationS);

  const status = isRecording ? 'recording.status.recording' : 'recording.status.paused';
  const isAllWell = isRecording && !isGpsWeak;

  return (
    <View style={styles.heading}>
      <View style={styles.status} aria-live="polite">
        <View style={[styles.dot, isAllWell && styles.liveDot]} />
        <AppText
          variant="caption"
          tone={isAllWell ? 'text' : 'warning'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
        >
          {t(isGpsWeak ? 'recording.weakGps' : status)}
        </AppText>
      </View>
      <AppText
        variant="heading"
        aria-label={`${t('recording.figures.time')}: ${time}`}
        maxFontSizeMultiplier={1.2}
        style={styles.time}
      >
        {time}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexGrow: 1 },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs + 2 },
  dot: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.warning,
  },
  liveDot: { backgroundColor: colors.danger },
  time: { fontVariant: ['tabular-nums'] },
});
