import { shallowEqual, useSelector } from 'react-redux';
import { selectRegionStatus } from './storeSelectors.js';

export const useRegionStatus = region =>
  useSelector(state => selectRegionStatus(state, region), shallowEqual);
