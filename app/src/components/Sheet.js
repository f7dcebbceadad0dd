import { Portal } from '@gorhom/portal';
import X from 'lucide-react-native/icons/x';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../theme/index.js';
import { AppText } from './AppText.js';
import { RoundButton } from './RoundButton.js';
import { SheetFrame } from './SheetFrame.js';
import { SHEET_HOST_NAME, useIsCoveredSheet } from './SheetHost.js';
import { useBackButton } from './useBackButton.js';

/** A bottom sheet, open for as long as it is mounted. `actions` stay at its foot. */
export function Sheet({ eyebrow, title, onClose, actions, children }) {
  const { t } = useTranslation();
  useBackButton(onClose);
  const isCovered = useIsCoveredSheet();

  // A sheet only rises above a keyboard that opens after it. One that is open already would hide it.
  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, []);

  const header = (
    <View style={styles.header}>
      <View style={styles.titles}>
        {Boolean(eyebrow) && (
          <View style={styles.eyebrow}>
            <View style={styles.dot} />
            <AppText variant="eyebrow" tone="muted" numberOfLines={1} style={styles.shrinking}>
              {eyebrow}
            </AppText>
          </View>
        )}
        <AppText role="heading" variant="heading" numberOfLines={5} style={styles.title}>
          {title}
        </AppText>
      </View>
      <RoundButton icon={X} label={t('common.close')} onPress={() => onClose()} />
    </View>
  );

  return (
    <Portal hostName={SHEET_HOST_NAME}>
      <SheetFrame label={title} header={header} isCovered={isCovered} onClose={onClose}>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {actions && <View style={styles.actions}>{actions}</View>}
      </SheetFrame>
    </Portal>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: spacing.md, padding: spacing.xl, paddingBottom: spacing.md },
  titles: { flex: 1, justifyContent: 'center', gap: spacing.xs },
  eyebrow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  dot: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  shrinking: { flexShrink: 1 },
  title: { fontSize: 24, lineHeight: 30 },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingBottom: spacing.xs },
  actions: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingTop: spacing.lg },
});
