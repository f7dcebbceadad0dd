import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../components/AppText.js';
import { PillButton } from '../../components/PillButton.js';
import { useConfirm } from '../../components/useConfirm.js';
import { selectDownloads } from '../../data/downloads/downloadsSlice.js';
import { cancelAllDownloads } from '../../data/downloads/downloadThunks.js';
import { spacing } from '../../theme/index.js';

const selectCount = state => selectDownloads(state).length;
const selectRunningName = state =>
  selectDownloads(state).find(download => download.state === 'downloading')?.region.name;
const selectLatestFailure = state =>
  selectDownloads(state).findLast(download => download.failure)?.failure;

/** How a queue of several regions is getting on, since their rows may be far down the list. */
export function QueueSummary() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const count = useSelector(selectCount);
  const runningName = useSelector(selectRunningName);
  const failure = useSelector(selectLatestFailure);

  const reasonToRest = failure ? t(`store.failures.${failure}.title`) : t('store.queue.waiting');

  async function handleCancel() {
    const isConfirmed = await confirm({
      title: t('store.queue.cancelTitle'),
      message: t('store.queue.cancelMessage'),
      confirmLabel: t('store.queue.cancelConfirm'),
      cancelLabel: t('store.queue.keepGoing'),
      isDestructive: true,
    });
    if (isConfirmed) await dispatch(cancelAllDownloads());
  }

  if (count < 2) return null;

  return (
    <View style={styles.summary}>
      <View style={styles.texts}>
        <AppText variant="strong">{t('store.queue.left', { number: count })}</AppText>
        <AppText variant="caption" tone="muted" numberOfLines={1}>
          {runningName ? t('store.queue.running', { name: runningName }) : reasonToRest}
        </AppText>
      </View>
      <PillButton kind="plain" isCompact label={t('store.queue.cancel')} onPress={handleCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginTop: spacing.lg },
  texts: { flex: 1 },
});
