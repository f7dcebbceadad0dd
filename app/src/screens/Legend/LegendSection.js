import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Card } from '../../components/Card.js';
import { SectionHeading } from '../../components/SectionHeading.js';
import { spacing } from '../../theme/index.js';

// A little larger than on the map. Two entries fit side by side on a tablet.
const PICTURE_SIZE = { width: 81, height: 45 };
const MIN_ENTRY_WIDTH = 260;

export function LegendSection({ section, pictures }) {
  const { t } = useTranslation();

  return (
    <View>
      <SectionHeading>{t(`legend.sections.${section}.title`)}</SectionHeading>
      <AppText variant="caption" tone="muted">
        {t(`legend.sections.${section}.note`)}
      </AppText>
      <Card style={styles.entries}>
        {Object.entries(pictures).map(([entry, uri]) => (
          <View key={entry} style={styles.entry}>
            <Image aria-hidden source={{ uri }} style={styles.picture} />
            <AppText style={styles.meaning}>{t(`legend.entries.${entry}`)}</AppText>
          </View>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  entries: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginTop: spacing.md,
    padding: spacing.md,
  },
  entry: {
    flexDirection: 'row',
    flexGrow: 1,
    flexBasis: MIN_ENTRY_WIDTH,
    alignItems: 'center',
    gap: spacing.md,
  },
  picture: { ...PICTURE_SIZE, borderRadius: spacing.sm },
  meaning: { flex: 1 },
});
