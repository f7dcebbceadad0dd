import { profileOf } from '../track/profile.js';
import { segmentsOf } from '../track/segments.js';

const SAMPLE_SPACING_M = 100;
const MIN_RISING_GRADIENT = 0.02;
// A climb goes on through a short level stretch or dip.
const MAX_BREATHER_M = 400;
const MIN_CLIMB_GRADIENT = 0.03;
const MIN_CLIMB_GAIN_M = 25;

function risingRunsOf(samples) {
  const runs = [];
  for (let index = 1; index < samples.length; index++) {
    const foot = samples[index - 1];
    const top = samples[index];
    if (top.heightM - foot.heightM < (top.alongM - foot.alongM) * MIN_RISING_GRADIENT) continue;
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

/** The climbs worth announcing, in riding order, as `{fromM, toM, gainM, gradient}`. */
export function findClimbs({ track, distancesM }) {
  return segmentsOf(track)
    .flatMap((geometry, segmentIndex) => {
      const start = track.segmentStarts[segmentIndex];
      const lengthM = distancesM[start + geometry.length - 1] - distancesM[start];
      if (lengthM === 0) return [];
      const sampleCount = Math.ceil(lengthM / SAMPLE_SPACING_M) + 1;
      const samples = profileOf({ geometry, segmentStarts: [0] }, sampleCount)
        .map(({ alongM, point }) => ({ alongM: distancesM[start] + alongM, heightM: point[2] }))
        .filter(({ heightM }) => Number.isFinite(heightM));
      return risingRunsOf(samples).map(toClimb);
    })
    .filter(({ gainM, gradient }) => gainM >= MIN_CLIMB_GAIN_M && gradient >= MIN_CLIMB_GRADIENT);
}
