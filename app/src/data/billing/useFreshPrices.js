import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectPublishedRegions } from '../catalogue/catalogueSlice.js';
import { useIsOnline } from '../system/useIsOnline.js';
import { loadPrices } from './billingThunks.js';

/** Asks the store for its prices whenever a screen that sells something comes into view. */
export function useFreshPrices() {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const published = useSelector(selectPublishedRegions);

  useEffect(() => {
    if (isFocused && isOnline) dispatch(loadPrices());
  }, [dispatch, isFocused, isOnline, published]);
}
