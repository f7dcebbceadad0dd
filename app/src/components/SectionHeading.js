import { StyleSheet } from 'react-native';
import { spacing } from '../theme/index.js';
import { AppText } from './AppText.js';

export function SectionHeading({ children, style }) {
  return (
    <AppText role="heading" variant="eyebrow" tone="muted" style={[styles.heading, style]}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.lg, paddingBottom: spacing.xs },
});
