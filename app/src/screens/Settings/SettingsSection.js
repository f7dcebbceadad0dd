import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card.js';
import { SectionHeading } from '../../components/SectionHeading.js';
import { colors, spacing } from '../../theme/index.js';

/** A heading over a card of rows, with a hairline between them. */
export function SettingsSection({ title, children }) {
  return (
    <View style={styles.section}>
      <SectionHeading style={styles.heading}>{title}</SectionHeading>
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <View key={row.key} style={[styles.row, index > 0 && styles.divided]}>
            {row}
          </View>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  heading: { paddingTop: spacing.sm },
  card: { paddingVertical: 0 },
  row: { paddingVertical: spacing.xs },
  divided: { borderTopWidth: 1, borderColor: colors.hairline },
});
