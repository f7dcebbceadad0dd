import { useCallback, useEffect, useState } from 'react';

const LOADING = { status: 'loading', value: null, error: null };

/**
 * What an async function gives, as `{status, value, error, reload}`. It runs again whenever `load`
 * changes, so wrap that in useCallback. A result that arrives after the next start is dropped.
 * A new `revision` also runs it again, and the old value stays until the new one is there.
 */
export function useLoaded(load, revision) {
  const [attempt, setAttempt] = useState(0);
  const [latest, setLatest] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    const settle = outcome => isCurrent && setLatest({ load, attempt, outcome });
    load().then(
      value => settle({ status: 'ready', value, error: null }),
      error => settle({ status: 'failed', value: null, error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [load, attempt, revision]);

  const reload = useCallback(() => setAttempt(count => count + 1), []);
  const isSettled = latest?.load === load && latest.attempt === attempt;
  return { ...(isSettled ? latest.outcome : LOADING), reload };
}
