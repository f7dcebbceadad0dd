import { distanceM } from '@radblatt/shared/geo/distance.js';
import { distanceToLinesM } from '@radblatt/shared/track/distanceToLines.js';

const LINE_REACH_DP = 16;
const PIN_ECHO_REACH_DP = 48;
const PIN_ECHO_MS = 600;

/**
 * Gives each tap to exactly one receiver. The native maps report a tap on a line to the map as
 * well, each in its own way, so lines are hit-tested here. iOS can also echo a tap on a pin to the
 * map, once it has ruled out a double tap.
 */
export function createTapRouter() {
  const lines = new Set();
  let lastPinTap = null;

  function isEchoOfPin(position, metresPerDp) {
    return (
      lastPinTap !== null &&
      Date.now() - lastPinTap.time < PIN_ECHO_MS &&
      distanceM(position, lastPinTap.position) < PIN_ECHO_REACH_DP * metresPerDp
    );
  }

  function nearestLine(position, metresPerDp) {
    const linesInReach = [...lines]
      .map(line => ({ line, offM: distanceToLinesM(position, line.segments) }))
      .filter(({ offM }) => offM <= LINE_REACH_DP * metresPerDp);
    return linesInReach.sort((one, other) => one.offM - other.offM)[0]?.line;
  }

  return {
    /** Takes `{segments, onPress}`, and returns the function that removes it. */
    addLine(line) {
      lines.add(line);
      return () => lines.delete(line);
    },

    notePinTap(position) {
      lastPinTap = { position, time: Date.now() };
    },

    route(position, metresPerDp, onMapPress) {
      if (isEchoOfPin(position, metresPerDp)) return;
      const receive = nearestLine(position, metresPerDp)?.onPress ?? onMapPress;
      receive?.(position);
    },
  };
}
