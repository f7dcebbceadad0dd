import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { ChoicePills } from '../../components/ChoicePills.js';
import { spacing } from '../../theme/index.js';

export function ChoiceRow({ title, ...choiceProps }) {
  return (
    <View style={styles.row}>
      <AppText variant="strong">{title}</AppText>
      <ChoicePills isWrapping label={title} {...choiceProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingVertical: spacing.md },
});
