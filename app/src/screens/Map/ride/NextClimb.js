import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { useFormat } from '../../../i18n/useFormat.js';
import { colors, sizes, spacing } from '../../../theme/index.js';

export function NextClimb({ climb }) {
  const { t } = useTranslation();
  const format = useFormat();

  const text = climb
    ? t(climb.aheadM > 0 ? 'companion.ride.nextClimb' : 'companion.ride.thisClimb', {
        ahead: format.distance(climb.aheadM),
        length: format.distance(climb.lengthM),
        gradient: format.percent(climb.gradient),
      })
    : t('companion.ride.noClimb');

  return (
    <View style={styles.row}>
      <TrendingUp color={climb ? colors.warning : colors.mutedOnInk} size={sizes.smallIcon} />
      <AppText
        variant={climb ? 'strong' : 'body'}
        tone={climb ? 'text' : 'muted'}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
