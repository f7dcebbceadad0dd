/** Resolves with the name of the first signal that asks the process to stop. */
export function stopSignal() {
  return new Promise(resolve => {
    // The listeners stay, because under npm one Ctrl+C arrives twice.
    process.on('SIGTERM', resolve);
    process.on('SIGINT', resolve);
  });
}
