import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { RoundButton } from '../../components/RoundButton.js';
import { spacing } from '../../theme/index.js';

export function Stepper({ value, min, max, step = 1, text, caption, onChange }) {
  const { t } = useTranslation();

  return (
    <View style={styles.row}>
      <RoundButton
        icon={Minus}
        label={t('companion.days.fewer')}
        isDisabled={value - step < min}
        onPress={() => onChange(value - step)}
      />
      <View accessible aria-live="polite" style={styles.texts}>
        <AppText variant="figure">{text}</AppText>
        <AppText variant="caption" tone="muted" style={styles.caption}>
          {caption}
        </AppText>
      </View>
      <RoundButton
        icon={Plus}
        label={t('companion.days.more')}
        isDisabled={value + step > max}
        onPress={() => onChange(value + step)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1, alignItems: 'center' },
  caption: { textAlign: 'center' },
});
