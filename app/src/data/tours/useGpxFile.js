import { useCallback, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useLoaded } from '../useLoaded.js';
import { openGpxFile } from './importThunks.js';

/** Reads a file as `{status, value, error}`, with the `share` of it that has been read. */
export function useGpxFile({ uri, name, sizeBytes }) {
  const dispatch = useDispatch();
  const [share, setShare] = useState(0);
  const load = useCallback(
    () => dispatch(openGpxFile({ uri, name, sizeBytes }, setShare)),
    [dispatch, uri, name, sizeBytes],
  );
  return { ...useLoaded(load), share };
}
