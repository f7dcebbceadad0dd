import { useEffect, useState } from 'react';
import { useToast } from './toasts/useToast.js';
import { useLoaded } from './useLoaded.js';

/**
 * Like useLoaded, for what lies on the map: the last list stays while the next loads, so nothing
 * blinks. The map has no room for an error state, so a failure is a toast.
 */
export function useLatestList(load, revision) {
  const toast = useToast();
  const { value, error } = useLoaded(load, revision);
  const [latest, setLatest] = useState([]);

  useEffect(() => {
    if (error) toast('common.mapDataFailed', { tone: 'danger' });
  }, [error, toast]);

  if (value && value !== latest) setLatest(value);
  return latest;
}
