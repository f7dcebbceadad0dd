import { savePointsStatement, saveRecordingStatement } from './recordingRepository.js';
import { elapsedMsAt, selectRecording, storageProblemChanged } from './recordingSlice.js';
import { restOfPiece } from './rideLog.js';

/**
 * Copies one ride from the store to SQLite, where it outlasts a crash. Points that cannot be written
 * stay in the store, and the next write tries them again.
 */
export function createJournal({ database, dispatch, getState, storedCount: alreadyStored }) {
  const { id, startedAt } = selectRecording(getState());
  let storedCount = alreadyStored;
  let isWriting = false;
  let isBehind = false;

  // Once saving or discarding has begun, a write would bring the ride back a second time.
  function isOpen() {
    const recording = selectRecording(getState());
    return recording.id === id && recording.status !== 'stopped';
  }

  const unstoredPoints = () => restOfPiece(selectRecording(getState()).ride, storedCount);

  function report(problem) {
    const hasChanged = problem !== selectRecording(getState()).storageProblem;
    if (hasChanged && isOpen()) dispatch(storageProblemChanged(problem));
  }

  async function writeNextPoints() {
    const elapsedMs = elapsedMsAt(selectRecording(getState()).clock, Date.now());
    const points = unstoredPoints();
    const statements = [saveRecordingStatement({ id, startedAt, elapsedMs })];
    if (points.length > 0) statements.push(savePointsStatement(id, storedCount, points));
    await database.batch(statements);
    storedCount += points.length;
  }

  return {
    async write() {
      isBehind = true;
      if (isWriting) return;
      isWriting = true;
      try {
        while (isOpen() && (isBehind || unstoredPoints().length > 0)) {
          isBehind = false;
          await writeNextPoints();
        }
        report(null);
      } catch (error) {
        report(error.isDiskFull ? 'diskFull' : 'failed');
      } finally {
        isWriting = false;
      }
    },
  };
}
