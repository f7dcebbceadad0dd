import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import { selectHighlightsRevision } from '../highlights/highlightsSlice.js';
import { selectUsableRegions } from '../regions/regionSelectors.js';
import { useServices } from '../ServicesContext.js';
import { useLoaded } from '../useLoaded.js';
import { surveyCourse } from './surveyCourse.js';

/** What lies along a course. It is worked out again when a map or a highlight comes or goes. */
export function useSurvey(course) {
  const services = useServices();
  const regions = useSelector(selectUsableRegions);
  const load = useCallback(
    () => surveyCourse(services, course, regions),
    [services, course, regions],
  );
  return useLoaded(load, useSelector(selectHighlightsRevision));
}
