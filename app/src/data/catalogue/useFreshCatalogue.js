import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { loadPrices } from '../billing/billingThunks.js';
import { selectCatalogueRegions } from '../regions/regionSelectors.js';
import { measureStorage } from '../regions/storageSlice.js';
import { selectIsForeground } from '../system/systemSlice.js';
import { useIsOnline } from '../system/useIsOnline.js';
import { selectPublishedRegions } from './catalogueSlice.js';
import { refreshCatalogue } from './catalogueThunks.js';

/** The catalogue's regions. Whenever the screen comes into view, it asks for what may have changed. */
export function useFreshCatalogue() {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const isForeground = useSelector(selectIsForeground);
  const published = useSelector(selectPublishedRegions);

  useEffect(() => {
    if (isFocused) dispatch(refreshCatalogue());
  }, [dispatch, isFocused]);

  useEffect(() => {
    if (isFocused && isOnline) dispatch(loadPrices());
  }, [dispatch, isFocused, isOnline, published]);

  useEffect(() => {
    if (isFocused && isForeground) dispatch(measureStorage());
  }, [dispatch, isFocused, isForeground]);

  return useSelector(selectCatalogueRegions);
}
