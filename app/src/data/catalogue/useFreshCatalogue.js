import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useFreshPrices } from '../billing/useFreshPrices.js';
import { selectCatalogueRegions } from '../regions/regionSelectors.js';
import { measureStorage } from '../regions/storageSlice.js';
import { selectIsForeground } from '../system/systemSlice.js';
import { refreshCatalogue } from './catalogueThunks.js';

/** The catalogue's regions. Whenever the screen comes into view, it asks for what may have changed. */
export function useFreshCatalogue() {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const isForeground = useSelector(selectIsForeground);
  useFreshPrices();

  useEffect(() => {
    if (isFocused) dispatch(refreshCatalogue());
  }, [dispatch, isFocused]);

  useEffect(() => {
    if (isFocused && isForeground) dispatch(measureStorage());
  }, [dispatch, isFocused, isForeground]);

  return useSelector(selectCatalogueRegions);
}
