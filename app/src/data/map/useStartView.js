import { useStore } from 'react-redux';
import { selectLastView } from './mapSlice.js';

const GERMANY = { bbox: [5.9, 47.3, 15, 55] };

export const useStartView = () => selectLastView(useStore().getState()) ?? GERMANY;
