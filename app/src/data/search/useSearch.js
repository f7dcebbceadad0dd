import { bboxCentre } from '@radblatt/shared/geo/bbox.js';
import { MIN_SEARCH_CHARS } from '@radblatt/shared/limits.js';
import { useCallback, useEffect, useState } from 'react';
import { useDispatch, useStore } from 'react-redux';
import { selectStartView } from '../map/useStartView.js';
import { selectPosition } from '../position/positionSlice.js';
import { useIsOnline } from '../system/useIsOnline.js';
import { useLoaded } from '../useLoaded.js';
import { readLocalNames } from './localNames.js';
import { search } from './search.js';

const DEBOUNCE_MS = 300;
const NOTHING = { results: [], isOffline: false };

/** Distances are from the rider or, without a position, from the middle of the map. */
function selectOrigin(state) {
  const { position, bbox } = selectStartView(state);
  return selectPosition(state) ?? position ?? bboxCentre(bbox);
}

function useLocalNames(isPointsOnly) {
  const dispatch = useDispatch();
  const load = useCallback(async () => {
    const names = await dispatch(readLocalNames());
    return isPointsOnly ? names.filter(entry => !entry.bbox) : names;
  }, [dispatch, isPointsOnly]);
  return useLoaded(load);
}

/**
 * Searches as the rider types: `{status, results, isOffline, retry}`. `status` is idle, searching,
 * ready or failed. The last results stay while the next are on their way.
 */
export function useSearch(text, { isPointsOnly }) {
  const { dispatch, getState } = useStore();
  const isOnline = useIsOnline();
  const { status: localStatus, value: localNames, reload } = useLocalNames(isPointsOnly);
  const [answer, setAnswer] = useState(NOTHING);

  const query = text.trim();
  const isLongEnough = query.length >= MIN_SEARCH_CHARS;
  if (!isLongEnough && answer !== NOTHING) setAnswer(NOTHING);

  useEffect(() => {
    if (!isLongEnough || !localNames) return undefined;
    const controller = new AbortController();
    const { signal } = controller;
    const settle = outcome => !signal.aborted && setAnswer({ ...outcome, query });
    const onFirstResults = results => settle({ results, isOffline: true, status: 'ready' });

    const timer = setTimeout(() => {
      const origin = selectOrigin(getState());
      dispatch(search({ query, origin, localNames, signal, onFirstResults })).then(
        found => settle({ ...found, status: 'ready' }),
        () => settle({ ...NOTHING, status: 'failed' }),
      );
    }, DEBOUNCE_MS);

    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [dispatch, getState, query, isLongEnough, localNames, isOnline]);

  const found = { ...answer, isOffline: answer.isOffline || !isOnline, retry: reload };
  if (!isLongEnough) return { ...found, status: 'idle' };
  if (localStatus === 'failed') return { ...found, status: 'failed' };
  return answer.query === query ? found : { ...found, status: 'searching' };
}
