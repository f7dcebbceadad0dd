import { measureTrack } from '@radblatt/shared/track/measureTrack.js';

const toKm = metres => Math.round(metres) / 1000;

/** What a rider wants to know of a traced line: the reply of POST /route. */
export function describeRoute({ geometry, sections }) {
  const surfaceM = { paved: 0, firm: 0, rough: 0, unknown: 0 };
  const trafficM = { none: 0, light: 0, moderate: 0, heavy: 0 };
  let signedM = 0;
  let totalM = 0;
  for (const { wayType, lengthM } of sections) {
    surfaceM[wayType.surface] += lengthM;
    trafficM[wayType.traffic] += lengthM;
    if (wayType.isSigned) signedM += lengthM;
    totalM += lengthM;
  }

  const { lengthKm, ascentM, descentM } = measureTrack({ geometry, segmentStarts: [0] });
  const { none: carFree, ...withCars } = trafficM;
  return {
    geometry,
    lengthKm,
    ascentM,
    descentM,
    surfaceKm: eachToKm(surfaceM),
    trafficKm: eachToKm({ carFree, ...withCars }),
    signpostedShare: totalM && Math.round((1000 * signedM) / totalM) / 1000,
    warnings: listWarnings(sections),
  };
}

function eachToKm(metresByClass) {
  return Object.fromEntries(
    Object.entries(metresByClass).map(([name, metres]) => [name, toKm(metres)]),
  );
}

/** One warning for each unbroken run of steps, of pushing or of ferry. */
function listWarnings(sections) {
  const runs = [];
  sections.forEach((section, index) => {
    if (section.passage === 'ride') return;
    if (section.passage === sections[index - 1]?.passage) {
      runs[runs.length - 1].lengthM += section.lengthM;
    } else {
      runs.push({ ...section });
    }
  });

  // A route that starts at the foot of some steps may touch them by a hair.
  return runs
    .filter(run => toKm(run.lengthM) > 0)
    .map(({ passage, startM, lengthM, position: [lon, lat] }) => ({
      kind: passage,
      startKm: toKm(startM),
      lengthKm: toKm(lengthM),
      position: [lon, lat],
    }));
}
