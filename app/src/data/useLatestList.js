import { useState } from 'react';
import { useLoaded } from './useLoaded.js';

/** Like useLoaded, for a map layer: the last list stays while the next loads, so nothing blinks. */
export function useLatestList(load, revision) {
  const { value } = useLoaded(load, revision);
  const [latest, setLatest] = useState([]);
  if (value && value !== latest) setLatest(value);
  return latest;
}
