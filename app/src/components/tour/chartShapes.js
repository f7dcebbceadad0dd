// The same bands as the chevrons on the map.
export const BAND_GRADIENTS = { rising: 0.03, steep: 0.07 };

// Over less than this, the noise in recorded heights would look like hills.
const GRADIENT_BASE_M = 150;

// A polder must look flat, so the axis never spans less than this.
const MIN_HEIGHT_SPAN_M = 100;

const heightOf = sample => sample.point[2];
const hasHeight = sample => Number.isFinite(heightOf(sample));

/** The band of the step that ends at `index`. */
function bandOf(samples, index) {
  const stepM = samples[index].alongM - samples[index - 1].alongM;
  const reach = Math.floor(GRADIENT_BASE_M / 2 / stepM);
  const around = samples.slice(Math.max(0, index - 1 - reach), index + 1 + reach).filter(hasHeight);
  const [from, to] = [around[0], around.at(-1)];
  const gradient = (heightOf(to) - heightOf(from)) / (to.alongM - from.alongM);
  if (gradient > BAND_GRADIENTS.steep) return 'steep';
  return gradient >= BAND_GRADIENTS.rising ? 'rising' : 'gentle';
}

/** A profile as `{band, samples}` for each unbroken run of one gradient band. */
export function gradientRuns(samples) {
  const runs = [];
  for (let index = 1; index < samples.length; index++) {
    const [from, to] = [samples[index - 1], samples[index]];
    if (!hasHeight(from) || !hasHeight(to)) continue;
    const band = bandOf(samples, index);
    const run = runs.at(-1);
    if (run?.band === band && run.samples.at(-1) === from) run.samples.push(to);
    else runs.push({ band, samples: [from, to] });
  }
  return runs;
}

/** The heights at the foot and the top of the chart's axis. */
export function heightAxis(samples) {
  const heights = samples.filter(hasHeight).map(heightOf);
  const lowM = Math.floor(Math.min(...heights) / 10) * 10;
  const highM = Math.ceil(Math.max(...heights) / 10) * 10;
  return { lowM, highM: Math.max(highM, lowM + MIN_HEIGHT_SPAN_M) };
}
