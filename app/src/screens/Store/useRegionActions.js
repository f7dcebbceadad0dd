import { CYCLE_MAP_NATIVE_ZOOM } from '@radblatt/shared/limits.js';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useConfirm } from '../../components/useConfirm.js';
import { cancelDownloads, downloadRegions } from '../../data/downloads/downloadThunks.js';
import { getFreeRegions } from '../../data/entitlements/entitlementThunks.js';
import { useShowOnMap } from '../../data/map/useShowOnMap.js';
import { deleteRegion } from '../../data/regions/installThunks.js';

export function useRegionActions(region, { progress }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const showOnMap = useShowOnMap();

  const download = () => dispatch(downloadRegions([region]));

  return {
    get: () => dispatch(getFreeRegions([region])),
    download,
    update: download,
    retry: download,
    show: () => showOnMap({ position: region.centre, zoom: CYCLE_MAP_NATIVE_ZOOM }),
    showArea: () => showOnMap({ bbox: region.bbox }),

    async cancel() {
      const question = {
        title: t('store.cancel.title', { name: region.name }),
        message: t('store.cancel.message'),
        confirmLabel: t('store.actions.cancel.label'),
        cancelLabel: t('store.queue.keepGoing'),
        isDestructive: true,
      };
      if (progress === 0 || (await confirm(question))) await dispatch(cancelDownloads([region.id]));
    },

    async remove() {
      const isConfirmed = await confirm({
        title: t('store.delete.title', { name: region.name }),
        message: t('store.delete.message'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      if (isConfirmed) await dispatch(deleteRegion(region.id));
    },
  };
}
