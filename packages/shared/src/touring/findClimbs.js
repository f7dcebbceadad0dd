import { profileOf } from '../track/profile.js';
import { segmentsOf } from '../track/segments.js';

const SAMPLE_SPACING_M = 100;
// A climb goes on through a short level stretch or dip.
const MAX_BREATHER_M = 400;

const STEEP = { risingFrom: 0.02, minGradient: 0.03, minGainM: 25 };
// Such as a rail trail: never steep, but an hour's work.
const LONG = { risingFrom: 0.01, minGradient: 0.015, minGainM: 50 };

function risingRunsOf(samples, risingFrom) {
  const runs = [];
  for (let index = 1; index < samples.length; index++) {
    const foot = samples[index - 1];
    const top = samples[index];
    if (top.heightM - foot.heightM < (top.alongM - foot.alongM) * risingFrom) continue;
    const run = runs.at(-1);
    const isSameClimb = run && foot.alongM - run.top.alongM <= MAX_BREATHER_M;
    if (!isSameClimb) runs.push({ foot, top });
    else if (top.heightM > run.top.heightM) run.top = top;
  }
  return runs;
}

function toClimb({ foot, top }) {
  const gainM = top.heightM - foot.heightM;
  const gradient = gainM / (top.alongM - foot.alongM);
  return { fromM: foot.alongM, toM: top.alongM, gainM, gradient };
}

const climbsOfKind = (samples, { risingFrom, minGradient, minGainM }) =>
  risingRunsOf(samples, risingFrom)
    .map(toClimb)
    .filter(({ gainM, gradient }) => gainM >= minGainM && gradient >= minGradient);

/** Long climbs are looked for between the steep ones, so that no ramp hides in a gentle average. */
function climbsIn(samples) {
  const steepClimbs = climbsOfKind(samples, STEEP);
  const indexAtM = new Map(samples.map(({ alongM }, index) => [alongM, index]));
  const longClimbsBefore = (steep, index) => {
    const first = indexAtM.get(steepClimbs[index - 1]?.toM) ?? 0;
    const last = indexAtM.get(steep?.fromM) ?? samples.length;
    return climbsOfKind(samples.slice(first, last + 1), LONG);
  };
  const longClimbs = [...steepClimbs, null].flatMap(longClimbsBefore);
  return [...steepClimbs, ...longClimbs].sort((one, other) => one.fromM - other.fromM);
}

/** The climbs worth announcing, in riding order, as `{fromM, toM, gainM, gradient}`. */
export function findClimbs({ track, distancesM }) {
  return segmentsOf(track).flatMap((geometry, segmentIndex) => {
    const start = track.segmentStarts[segmentIndex];
    const lengthM = distancesM[start + geometry.length - 1] - distancesM[start];
    if (lengthM === 0) return [];
    const sampleCount = Math.ceil(lengthM / SAMPLE_SPACING_M) + 1;
    const samples = profileOf({ geometry, segmentStarts: [0] }, sampleCount)
      .map(({ alongM, point }) => ({ alongM: distancesM[start] + alongM, heightM: point[2] }))
      .filter(({ heightM }) => Number.isFinite(heightM));
    return climbsIn(samples);
  });
}
