// Long enough to be felt through a handlebar mount. iOS ignores the length.
const BUZZ_MS = 700;

export function createVibration({ vibration }) {
  return { buzz: () => vibration.vibrate(BUZZ_MS) };
}
