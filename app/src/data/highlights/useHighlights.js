import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import { useServices } from '../ServicesContext.js';
import { useLatestList } from '../useLatestList.js';
import { useLoaded } from '../useLoaded.js';
import { findHighlight, listHighlights } from './highlightRepository.js';
import { selectHighlightsRevision } from './highlightsSlice.js';
import { photoFileOf } from './photos.js';

// Far more than a screen has room for.
const MAX_IN_AREA = 1000;

export function useHighlightsWithin(area) {
  const { database } = useServices();
  const load = useCallback(
    () => listHighlights(database, { bbox: area, limit: MAX_IN_AREA }),
    [database, area],
  );
  return useLatestList(load, useSelector(selectHighlightsRevision));
}

/** A highlight as it was when the component mounted. The value is null if there is none. */
export function useHighlight(highlightId) {
  const { database } = useServices();
  const load = useCallback(() => findHighlight(database, highlightId), [database, highlightId]);
  return useLoaded(load);
}

export function usePhotoFile(photoPath) {
  return photoFileOf(useServices().device.files, photoPath);
}
