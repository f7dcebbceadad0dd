const FAST_KINDS = ['trunk', 'primary', 'secondary'];
const FAST_TRAFFIC = ['moderate', 'heavy'];

/** How a rider gets along a way in one direction: ride, pushing, steps, ferry or closed. */
export function passageOf(wayType, isForward) {
  const { kind, access, oneway, traffic } = wayType;
  const isAgainstFlow = oneway === (isForward ? -1 : 1);

  if (kind === 'ferry') return isAgainstFlow ? 'closed' : 'ferry';
  if (kind === 'steps') return 'steps';
  if (isAgainstFlow) {
    return FAST_KINDS.includes(kind) || FAST_TRAFFIC.includes(traffic) ? 'closed' : 'pushing';
  }
  return access === 'push' ? 'pushing' : 'ride';
}
