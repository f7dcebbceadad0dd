import { useEffect } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../theme/index.js';
import { AboveKeyboard } from './AboveKeyboard.js';

const RISE_DP = 120;
const CLOSING_DRAG_DP = 80;
const SLIDE = { duration: 180 };

/** A sheet's backdrop and white card. It rises when mounted, and closes when dragged by its header. */
export function SheetFrame({ label, header, isCovered, onClose, children }) {
  const insets = useSafeAreaInsets();
  const drop = useSharedValue(RISE_DP);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }), [drop]);

  useEffect(() => drop.set(withTiming(0, SLIDE)), [drop]);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(spacing.sm)
    .onUpdate(({ translationY }) => drop.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      // It slides back either way, because the owner may ask before it closes.
      drop.set(withTiming(0, SLIDE));
      if (translationY > CLOSING_DRAG_DP) onClose();
    });

  return (
    <View
      role="dialog"
      aria-modal={!isCovered}
      aria-hidden={isCovered}
      aria-label={label}
      style={StyleSheet.absoluteFill}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onClose()}
        style={styles.backdrop}
      />
      <AboveKeyboard style={[styles.stage, { paddingTop: insets.top + spacing.lg }]}>
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[styles.card, { paddingBottom: insets.bottom + spacing.lg }, slide]}
        >
          <GestureDetector gesture={drag}>
            <View collapsable={false}>{header}</View>
          </GestureDetector>
          {children}
        </Animated.View>
      </AboveKeyboard>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 520,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    backgroundColor: colors.white,
  },
});
