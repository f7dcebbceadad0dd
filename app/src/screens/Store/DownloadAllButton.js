import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useSelector } from 'react-redux';
import { PillButton } from '../../components/PillButton.js';
import { selectRegionsToFetch } from '../../data/regions/storeSelectors.js';
import { DownloadAllSheet } from './DownloadAllSheet.js';

export function DownloadAllButton() {
  const { t } = useTranslation();
  const regions = useSelector(selectRegionsToFetch, shallowEqual);
  const [isAsking, setIsAsking] = useState(false);

  if (regions.length === 0) return null;

  return (
    <>
      <PillButton
        icon={Download}
        label={t('store.downloadAll.action')}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && <DownloadAllSheet regions={regions} onClose={() => setIsAsking(false)} />}
    </>
  );
}
