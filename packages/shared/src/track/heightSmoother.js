const NEIGHBOURS_EACH_SIDE = 2;
const WINDOW_SIZE = 2 * NEIGHBOURS_EACH_SIDE + 1;

// On a sparse line five points can span kilometres, and averaging them would flatten real hills.
const MAX_NEIGHBOUR_DISTANCE_M = 150;

/** Neighbours join in pairs, so that the average stays centred and a steady slope is unchanged. */
function averageAround(samples, centre) {
  const { alongM, heightM } = samples[centre];
  let sumM = heightM;
  let count = 1;
  for (let reach = 1; reach <= NEIGHBOURS_EACH_SIDE; reach++) {
    if (centre < reach || centre + reach >= samples.length) break;
    const before = samples[centre - reach];
    const after = samples[centre + reach];
    if (Math.max(alongM - before.alongM, after.alongM - alongM) > MAX_NEIGHBOUR_DISTANCE_M) break;
    sumM += before.heightM + after.heightM;
    count += 2;
  }
  return sumM / count;
}

/** The centred five-point average, over heights that arrive one at a time. */
export function createHeightSmoother() {
  const samples = [];

  return {
    /** Returns the smoothed height that this sample settles, or null while there is none yet. */
    add(alongM, heightM) {
      if (samples.length === WINDOW_SIZE) samples.shift();
      samples.push({ alongM, heightM });
      const settled = samples.length - 1 - NEIGHBOURS_EACH_SIDE;
      return settled < 0 ? null : averageAround(samples, settled);
    },

    /** The heights that still wait for neighbours, smoothed as if the line ended here. */
    unsettled() {
      return samples.map((_, index) => averageAround(samples, index)).slice(-NEIGHBOURS_EACH_SIDE);
    },
  };
}
