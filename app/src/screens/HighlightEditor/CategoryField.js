import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { ChoicePill } from '../../components/ChoicePill.js';
import { CATEGORY_ICONS } from '../../components/highlight/categoryIcons.js';
import { HIGHLIGHT_CATEGORIES } from '../../data/highlights/highlightFields.js';
import { spacing } from '../../theme/index.js';

export function CategoryField({ category, onChange }) {
  const { t } = useTranslation();
  const label = t('highlights.fields.category');

  return (
    <View style={styles.field}>
      <AppText variant="eyebrow" tone="muted" aria-hidden>
        {label}
      </AppText>
      <View role="radiogroup" aria-label={label} style={styles.choices}>
        {HIGHLIGHT_CATEGORIES.map(choice => (
          <ChoicePill
            key={choice}
            label={t(`highlights.categories.${choice}`)}
            icon={CATEGORY_ICONS[choice]}
            isChosen={choice === category}
            onPress={() => onChange(choice)}
            style={styles.choice}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  choice: { flexGrow: 1, paddingHorizontal: spacing.md },
});
