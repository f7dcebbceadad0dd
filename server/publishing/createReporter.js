/** Prints each message of a long job after the seconds that the job has run. */
export function createReporter() {
  const startMs = performance.now();
  return message => {
    const seconds = Math.round((performance.now() - startMs) / 1000);
    console.log(`${String(seconds).padStart(4)} s  ${message}`);
  };
}
