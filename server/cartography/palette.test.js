import { cross, min, sum } from 'd3-array';
import { expect, it } from 'vitest';
import { palette } from './palette.js';
import { channelsOf } from './paper.js';

// Linear RGB as it looks without the red or without the green receptors.
const MATRICES = {
  protanopia: [
    [0.152, 1.053, -0.205],
    [0.115, 0.786, 0.099],
    [-0.004, -0.048, 1.052],
  ],
  deuteranopia: [
    [0.367, 0.861, -0.228],
    [0.28, 0.673, 0.047],
    [-0.012, 0.043, 0.969],
  ],
};
const GAMMA = 2.2;

function seenThrough(matrix, colour) {
  const linear = channelsOf(colour).map(channel => (channel / 255) ** GAMMA);
  const mixed = matrix.map(row => sum(row, (weight, channel) => weight * linear[channel]));
  return mixed.map(share => 255 * Math.max(share, 0) ** (1 / GAMMA));
}

it.each(Object.entries(MATRICES))(
  'keeps the four traffic colours apart with %s',
  (_name, matrix) => {
    const seen = Object.values(palette.traffic).map(colour => seenThrough(matrix, colour));
    const distances = cross(seen, seen)
      .filter(([one, other]) => one !== other)
      .map(([one, other]) => Math.hypot(...one.map((value, channel) => value - other[channel])));
    expect(min(distances)).toBeGreaterThan(60);
  },
);
