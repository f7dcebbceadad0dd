/** Something is missing from the machine or the environment. Its message says what. */
export class SetupError extends Error {
  name = 'SetupError';
}
