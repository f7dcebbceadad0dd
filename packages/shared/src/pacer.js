const MAX_BUSY_MS = 100;

/**
 * The app has one JavaScript thread, and a recording may be waiting for it. Long work awaits the
 * returned function between its steps, which lets other events through every so often.
 */
export function createPacer() {
  let busySince = Date.now();
  return async function letOthersRun() {
    if (Date.now() - busySince < MAX_BUSY_MS) return;
    await new Promise(resolve => setTimeout(resolve, 0));
    busySince = Date.now();
  };
}
