import { useSelector } from 'react-redux';
import { selectFormat } from '../data/settings/settingsSlice.js';

export const useFormat = () => useSelector(selectFormat);
