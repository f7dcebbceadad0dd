import { UNIT_SYSTEMS } from '@radblatt/shared/units.js';

const SHORT_COUNTS = [20, 50, 100, 200, 500, 1000, 2000];
const LONG_COUNTS = [1, 2, 5, 10, 20, 50, 100, 200];

const lengthsOf = (unit, counts) =>
  counts.map(count => ({ count, symbol: unit.symbol, metres: count * unit.metres }));

/** The longest round length, `{count, symbol, metres}`, that is at most `maxM`. */
export function scaleBarLength(maxM, units) {
  const { short, long } = UNIT_SYSTEMS[units];
  const lengths = [
    ...lengthsOf(short, SHORT_COUNTS).filter(({ metres }) => metres < long.metres),
    ...lengthsOf(long, LONG_COUNTS),
  ];
  return lengths.findLast(({ metres }) => metres <= maxM) ?? lengths[0];
}
