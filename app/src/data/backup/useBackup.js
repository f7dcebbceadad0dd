import { useCallback, useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../ServicesContext.js';
import { useLoaded } from '../useLoaded.js';
import { backupOutcomeSeen, selectBackup } from './backupSlice.js';
import { chooseAndRestoreBackup, shareBackup } from './backupThunks.js';
import { countOwnData } from './countOwnData.js';

export function useBackup() {
  const dispatch = useDispatch();
  const { database } = useServices();
  const counts = useLoaded(useCallback(() => countOwnData(database), [database]));

  useEffect(() => () => void dispatch(backupOutcomeSeen()), [dispatch]);

  return {
    ...useSelector(selectBackup),
    counts: counts.value,
    create: () => dispatch(shareBackup()),
    restore: () => dispatch(chooseAndRestoreBackup()).then(counts.reload),
  };
}
