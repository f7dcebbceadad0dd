import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import { useServices } from '../ServicesContext.js';
import { useLoaded } from '../useLoaded.js';
import { findHighlight, listHighlights } from './highlightRepository.js';
import { selectHighlightsRevision } from './highlightsSlice.js';
import { photoFileOf } from './photos.js';

export function useHighlights() {
  const { database } = useServices();
  const load = useCallback(() => listHighlights(database), [database]);
  return useLoaded(load, useSelector(selectHighlightsRevision));
}

/** A highlight as it was when the component mounted. The value is null if there is none. */
export function useHighlight(highlightId) {
  const { database } = useServices();
  return useLoaded(
    useCallback(() => findHighlight(database, highlightId), [database, highlightId]),
  );
}

export function usePhotoFile(photoPath) {
  return photoFileOf(useServices().device.files, photoPath);
}
