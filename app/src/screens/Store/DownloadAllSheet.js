import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../components/AppText.js';
import { Figures } from '../../components/Figures.js';
import { Notice } from '../../components/Notice.js';
import { PillButton } from '../../components/PillButton.js';
import { Sheet } from '../../components/Sheet.js';
import { downloadRegions } from '../../data/downloads/downloadThunks.js';
import { selectFreeBytes } from '../../data/regions/storageSlice.js';
import { totalPackageBytes } from '../../data/regions/storeSelectors.js';
import { useFormat } from '../../i18n/useFormat.js';

/** Shows what these regions add up to, before it queues them. */
export function DownloadAllSheet({ regions, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useDispatch();
  const freeBytes = useSelector(selectFreeBytes);

  const totalBytes = totalPackageBytes(regions);
  const figures = [
    { label: t('store.downloadAll.total'), value: format.bytes(totalBytes) },
    { label: t('store.downloadAll.free'), value: format.bytes(freeBytes) },
  ];

  function handleConfirm() {
    onClose();
    dispatch(downloadRegions(regions));
  }

  const label = t('store.downloadAll.confirm', { count: regions.length });
  return (
    <Sheet
      eyebrow={t('store.subscription.name')}
      title={t('store.downloadAll.title')}
      onClose={onClose}
      actions={<PillButton label={label} onPress={handleConfirm} />}
    >
      <Figures items={figures} />
      {totalBytes > freeBytes && (
        <Notice
          tone="warning"
          title={t('store.failures.noSpace.title')}
          message={t('store.downloadAll.tooLarge')}
        />
      )}
      <AppText tone="muted">{t('store.downloadAll.message')}</AppText>
    </Sheet>
  );
}
