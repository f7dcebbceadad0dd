import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { NotifierRoot } from 'react-native-notifier';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { selectLatestToast } from '../data/toasts/toastSlice.js';
import { spacing } from '../theme/index.js';
import { Notice } from './Notice.js';

const SHOWN_MS = 5000;

function Toast({ title, tone }) {
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.toast, { paddingTop: insets.top + spacing.md }]}>
      <Notice isFloating tone={tone} title={title} />
    </View>
  );
}

/** Shows each toast that the store announces. */
export function Toasts() {
  const { t } = useTranslation();
  const notifier = useRef(null);
  const toast = useSelector(selectLatestToast);
  const [finishedToast, setFinishedToast] = useState(null);

  const show = useEffectEvent(() => {
    const title = t(toast.textKey, toast.values);
    AccessibilityInfo.announceForAccessibility(title);
    notifier.current.showNotification({
      title,
      duration: SHOWN_MS,
      queueMode: 'reset',
      Component: Toast,
      componentProps: { tone: toast.tone },
      onHidden: () => setFinishedToast(toast),
    });
  });

  useEffect(() => {
    if (toast) show();
  }, [toast]);

  // A hidden notifier only moves off screen, where a screen reader would still find its text.
  if (!toast || toast === finishedToast) return null;

  return <NotifierRoot ref={notifier} omitGlobalMethodsHookup />;
}

const styles = StyleSheet.create({
  toast: { width: '100%', maxWidth: 520, alignSelf: 'center', padding: spacing.md },
});
