import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { colors, radii, sizes, spacing } from '../../../theme/index.js';

export function RecordingStatus({ isRecording, isGpsWeak }) {
  const { t } = useTranslation();

  return (
    <View aria-live="polite" style={styles.row}>
      <View style={[styles.dot, isRecording && styles.liveDot]} />
      <AppText variant="eyebrow" tone={isRecording ? 'muted' : 'warning'} style={styles.status}>
        {t(isRecording ? 'recording.status.recording' : 'recording.status.paused')}
      </AppText>
      {isGpsWeak && (
        <>
          <SatelliteDish color={colors.warning} size={sizes.smallIcon} />
          <AppText variant="caption" tone="warning">
            {t('recording.weakGps')}
          </AppText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: spacing.xl },
  dot: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.warning,
  },
  liveDot: { backgroundColor: colors.danger },
  status: { flex: 1 },
});
