import { useSelector } from 'react-redux';
import { selectIsOnline } from './systemSlice.js';

export const useIsOnline = () => useSelector(selectIsOnline);
