import { useDispatch } from 'react-redux';
import { useToast } from '../toasts/useToast.js';
import { shareAsGpx } from './tourThunks.js';

export function useExportGpx() {
  const dispatch = useDispatch();
  const toast = useToast();
  return tour =>
    dispatch(shareAsGpx(tour)).catch(() => toast('tours.exportFailed', { tone: 'danger' }));
}
