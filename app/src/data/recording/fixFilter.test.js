import { offsetPosition } from '@radblatt/shared/geo/distance.js';
import fc from 'fast-check';
import { createFixFilter } from './fixFilter.js';
import { createRideLog, trackOfRide } from './rideLog.js';

const START = [10.3, 47.7];

/** Fixes of a journey eastwards, one a second. Each stretch is `{seconds, kmh}` and any oddities. */
function journey(...stretches) {
  const fixes = [];
  let [time, eastM, eleM] = [0, 0, 500];
  for (const { seconds, kmh, climbM = 0, isBlind = false, ...oddities } of stretches) {
    for (let second = 0; second < seconds; second++) {
      const position = offsetPosition(START, eastM, 0);
      const fix = { time, position, eleM, accuracyM: 5, speedMs: kmh / 3.6, ...oddities };
      if (!isBlind) fixes.push(fix);
      [time, eastM, eleM] = [time + 1000, eastM + kmh / 3.6, eleM + climbM / seconds];
    }
  }
  return fixes;
}

const TWO_KM = { seconds: 400, kmh: 18 };

const withoutSpeed = fixes => fixes.map(fix => ({ ...fix, speedMs: null }));
const moved = (fix, northM) => ({ ...fix, position: offsetPosition(fix.position, 0, northM) });

/** Scatters the positions normally, by 3 m on each axis. */
function withNoise(fixes, seed) {
  const share = fc.noBias(fc.integer({ min: 1, max: 1e6 })).map(number => number / 1e6);
  const draws = fc.sample(fc.tuple(share, share), { seed, numRuns: fixes.length });
  return fixes.map((fix, index) => {
    const offM = 3 * Math.sqrt(-2 * Math.log(draws[index][0]));
    const angle = 2 * Math.PI * draws[index][1];
    const position = offsetPosition(fix.position, offM * Math.cos(angle), offM * Math.sin(angle));
    return { ...fix, position };
  });
}

function record(fixes) {
  const filter = createFixFilter();
  const log = createRideLog();
  const readings = fixes.map(filter.add);
  [...readings.flatMap(reading => reading.points), ...filter.closingPoints()].forEach(log.add);
  const ride = log.ride();
  const { speedMs, isWeak } = readings.at(-1);
  return { ...ride, speedMs, isWeak, segmentCount: trackOfRide(ride).segmentStarts.length };
}

describe('distance', () => {
  test('a clean ride keeps its length', () => {
    expect(record(journey(TWO_KM)).lengthKm).toBeCloseTo(1.995, 3);
  });

  test('a receiver that reports no speed gives the same length', () => {
    expect(record(withoutSpeed(journey(TWO_KM))).lengthKm).toBeCloseTo(1.995, 3);
  });

  test('fixes worse than 30 m are dropped', () => {
    expect(record(journey({ ...TWO_KM, accuracyM: 31 })).lengthKm).toBe(0);
  });

  test('fixes of exactly 30 m are kept', () => {
    expect(record(journey({ ...TWO_KM, accuracyM: 30 })).lengthKm).toBeCloseTo(2, 1);
  });

  test('a descent at 70 km/h counts', () => {
    const fixes = journey(TWO_KM, { seconds: 180, kmh: 70 }, TWO_KM);
    expect(record(fixes)).toMatchObject({ lengthKm: expect.closeTo(7.5, 1), segmentCount: 1 });
  });

  test('500 m of tunnel at riding pace counts', () => {
    const fixes = journey(TWO_KM, { seconds: 100, kmh: 18, isBlind: true }, TWO_KM);
    expect(record(fixes)).toMatchObject({ lengthKm: expect.closeTo(4.5, 1), segmentCount: 1 });
  });

  test('a tunnel counts when the receiver repeats its last fix all through it', () => {
    const fixes = journey(TWO_KM).map((fix, second, all) =>
      second > 100 && second < 200 ? { ...fix, position: all[100].position } : fix,
    );
    expect(record(fixes).lengthKm).toBeCloseTo(2, 1);
  });
});

describe('30 km by train between two rides of 2 km', () => {
  const FOUR_KM_IN_TWO = { lengthKm: expect.closeTo(4, 1), segmentCount: 2 };
  const TRAIN = { seconds: 1080, kmh: 100 };

  test('is left out', () => {
    expect(record(journey(TWO_KM, TRAIN, TWO_KM))).toMatchObject(FOUR_KM_IN_TWO);
  });

  test('is left out, but for its first moments, when the receiver reports no speed', () => {
    expect(record(withoutSpeed(journey(TWO_KM, TRAIN, TWO_KM))).lengthKm).toBeLessThan(4.2);
  });

  test('is left out when the train has no reception', () => {
    const slowTrain = { seconds: 2700, kmh: 40, isBlind: true };
    expect(record(journey(TWO_KM, slowTrain, TWO_KM))).toMatchObject(FOUR_KM_IN_TWO);
  });
});

describe.each([1, 2, 3, 4, 5])('with 3 m of noise (seed %i) and no reported speed', seed => {
  const hourAt = kmh => record(withNoise(withoutSpeed(journey({ seconds: 3600, kmh })), seed));

  test('an hour of standing adds under 50 m', () => {
    expect(hourAt(0).lengthKm).toBeLessThan(0.05);
  });

  test('an hour of standing adds under a minute of moving', () => {
    expect(hourAt(0).movingS).toBeLessThan(60);
  });

  test('an hour of pushing at 3 km/h gives 3 km, within a tenth', () => {
    expect(Math.abs(hourAt(3).lengthKm - 3)).toBeLessThan(0.3);
  });
});

test('a position that wanders slowly, 8 m either way, adds nothing in an hour of standing', () => {
  const fixes = journey({ seconds: 3600, kmh: 0 }).map((fix, second) =>
    moved(fix, 8 * Math.cos(second / 20)),
  );
  expect(record(fixes).lengthKm).toBe(0);
});

test('3 m of noise lengthens a ride by less than a tenth', () => {
  expect(record(withNoise(journey({ seconds: 3600, kmh: 18 }), 1)).lengthKm).toBeLessThan(19.8);
});

describe('false fixes', () => {
  const clean = journey(TWO_KM);

  test('one at 0,0 that claims 5 m accuracy changes nothing', () => {
    const stray = { ...clean[200], time: clean[200].time - 500, position: [0, 0] };
    expect(record(clean.toSpliced(200, 0, stray))).toEqual(record(clean));
  });

  test('a bad first one does not spoil the rest', () => {
    const first = { ...moved(clean[0], 800), time: -1000 };
    expect(record([first, ...clean])).toEqual(record(clean));
  });

  test('a stale first one, from an hour ago, is not joined to the ride', () => {
    const cached = { ...moved(clean[0], 3000), time: -3_600_000 };
    expect(record([cached, ...clean])).toEqual(record(clean));
  });

  test('one that is delivered twice counts once', () => {
    expect(record(clean.flatMap(fix => [fix, fix]))).toEqual(record(clean));
  });

  test('a clock that is set back an hour does not end the ride', () => {
    const fixes = clean.map((fix, second) =>
      second < 200 ? fix : { ...fix, time: fix.time - 3_600_000 },
    );
    expect(record(fixes).lengthKm).toBeCloseTo(2, 1);
  });
});

test.each([5, 12])('a steady 500 m climb at %i km/h gives 500 m, within 1%%', kmh => {
  const { ascentM } = record(journey({ seconds: 3600, kmh, climbM: 500 }));
  expect(Math.abs(ascentM - 500)).toBeLessThanOrEqual(5);
});

test('a ten-minute stop is not moving time', () => {
  const { movingS } = record(journey(TWO_KM, { seconds: 600, kmh: 0 }, TWO_KM));
  expect(Math.abs(movingS - 800)).toBeLessThanOrEqual(5);
});

test('the speed is worked out from the positions where none is reported', () => {
  expect(record(withoutSpeed(journey(TWO_KM))).speedMs).toBeCloseTo(5);
});

test('GPS is weak while fixes are being dropped', () => {
  expect(record(journey(TWO_KM, { seconds: 10, kmh: 18, accuracyM: 60 })).isWeak).toBe(true);
});

test('one dropped fix is no weak GPS', () => {
  expect(record(journey(TWO_KM, { seconds: 1, kmh: 18, accuracyM: 60 })).isWeak).toBe(false);
});
