import { UNIT_SYSTEMS } from '@radblatt/shared/units.js';

const UNKNOWN = '–';
const NO_BREAK_SPACE = '\u00a0';
const SECONDS_PER_HOUR = 3600;
const BYTE_UNITS = [
  { symbol: 'GB', bytes: 1e9 },
  { symbol: 'MB', bytes: 1e6 },
  { symbol: 'kB', bytes: 1e3 },
];

const join = ({ value, unit }) => (value === UNKNOWN ? value : value + NO_BREAK_SPACE + unit);
const twoDigits = number => String(number).padStart(2, '0');

function duration(totalSeconds) {
  const seconds = Math.floor(totalSeconds);
  const hours = Math.floor(seconds / SECONDS_PER_HOUR);
  return `${hours}:${twoDigits(Math.floor(seconds / 60) % 60)}:${twoDigits(seconds % 60)}`;
}

// A bare date such as 2026-05-01 is read as midnight UTC, which is the day before west of London.
const toDate = time => new Date(/^\d{4}-\d\d-\d\d$/.test(time) ? `${time}T12:00:00` : time);

/** Numbers, measures and dates as the rider reads them. An unknown measure, null, is a dash. */
export function createFormat(localeTag, units) {
  const { long, short, speedSymbol } = UNIT_SYSTEMS[units];
  // Making an Intl formatter is slow on a phone, so each is made once.
  const numberFormats = [0, 1, 2].map(
    digits =>
      new Intl.NumberFormat(localeTag, {
        minimumFractionDigits: digits,
        maximumFractionDigits: digits,
      }),
  );
  const dateFormat = new Intl.DateTimeFormat(localeTag, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });

  const number = (value, digits = 0) => numberFormats[digits].format(value);

  const measure = (unit, write) => amount => ({
    value: Number.isFinite(amount) ? write(amount) : UNKNOWN,
    unit,
  });
  const distanceParts = measure(long.symbol, metres => {
    const length = metres / long.metres;
    return number(length, length < 99.95 ? 1 : 0);
  });
  // Adding 0 turns -0 into 0.
  const heightParts = measure(short.symbol, metres =>
    number(Math.round(metres / short.metres) + 0),
  );
  const speedParts = measure(speedSymbol, speedMs =>
    number((speedMs * SECONDS_PER_HOUR) / long.metres, 1),
  );

  function distance(metres) {
    const shortLength = Math.round(metres / short.metres / 10) * 10;
    const isShort = metres !== null && shortLength < 1000;
    return join(
      isShort ? { value: number(shortLength), unit: short.symbol } : distanceParts(metres),
    );
  }

  function bytes(count) {
    const unit = BYTE_UNITS.find(candidate => count >= candidate.bytes) ?? BYTE_UNITS.at(-1);
    const size = count / unit.bytes;
    return join({ value: number(size, size > 0 && size < 10 ? 1 : 0), unit: unit.symbol });
  }

  // German sets the percent sign apart.
  const percentSign = localeTag.startsWith('de') ? `${NO_BREAK_SPACE}%` : '%';

  return {
    units,
    number,
    distance,
    distanceParts,
    height: metres => join(heightParts(metres)),
    heightParts,
    speed: speedMs => join(speedParts(speedMs)),
    speedParts,
    duration,
    bytes,
    percent: share => number(share * 100) + percentSign,
    date: time => dateFormat.format(toDate(time)),
  };
}
