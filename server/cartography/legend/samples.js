/** What the legend shows. A sample lists made-up features under the names of the map's layers. */

import { range } from 'd3-array';
import { toGeometry } from '../lines/toGeometry.js';
import { palette } from '../palette.js';
import { SIGNS } from '../themes/symbols.js';

export const SAMPLE_BOX = [-36, -20, 36, 20];

const across = (reach = 40, y = 0) =>
  toGeometry([
    [-reach, y],
    [reach, y],
  ]);
const at = (x, y) => toGeometry([[x, y]]);

function oval(reachX, reachY) {
  const points = range(0, 2 * Math.PI, 0.1).map(turn => [
    reachX * Math.cos(turn),
    reachY * Math.sin(turn),
  ]);
  return { type: 'Polygon', coordinates: [toGeometry([...points, points[0]]).coordinates] };
}
const EVERYWHERE = oval(50, 50);

const lineOf = columns => ({ geometry: across(), ...columns });
const way = (rank, traffic, columns) => lineOf({ rank, traffic, surface: 'paved', ...columns });
const mark = (kind, columns) => ({ kind, angle: 0, geometry: at(0, 0), ...columns });

const carFree = columns => ({ quietWays: [way('quiet', 'none', columns)] });
const lane = { quietWays: [way('quiet', 'light')] };
const busy = traffic => ({ busyRoads: [way('busy', traffic)] });
const lesser = rank => ({ lesserWays: [lineOf({ rank })] });

const signed = (network, sign) => ({ ...lane, routeBands: [lineOf({ network })], marks: [sign] });
const route = (network, text) => signed(network, mark(network, { text, geometry: across(5) }));

const samplesOf = (keys, sampleOf) => Object.fromEntries(keys.map(key => [key, sampleOf(key)]));
const { ferry, steps, ...services } = samplesOf(Object.keys(SIGNS), kind => ({
  marks: [mark(kind)],
}));

export const SAMPLES_BY_SECTION = {
  traffic: {
    carFree: carFree(),
    light: lane,
    moderate: busy('moderate'),
    heavy: busy('heavy'),
    closed: { closedRoads: [way('closed', 'heavy')] },
    roadside: { ...busy('heavy'), roadsidePaths: [lineOf({ side: 'left' })] },
  },
  surface: {
    ...samplesOf(['paved', 'firm', 'rough', 'unknown'], surface => carFree({ surface })),
    gravel: { quietWays: [way('gravel', 'none', { surface: 'firm' })] },
    hairline: lesser('hairline'),
  },
  signage: {
    national: route('national', 'D9'),
    regional: route('regional', 'ILL'),
    local: route('local', 'R2'),
    junction: signed('regional', mark('junction', { text: '52' })),
  },
  gradient: {
    ...samplesOf(['climb', 'steep'], kind => ({ ...lane, marks: [mark(kind)] })),
    contours: {
      contours: [-14, -7, 0, 7, 14].map(y => ({ is_index: y === 0, geometry: across(40, y) })),
      marks: [mark('contour', { text: '800', geometry: across(20) })],
    },
    peak: {
      marks: [
        mark('summit', { geometry: at(0, -7) }),
        mark('peak', { text: '1122', geometry: at(0, 6) }),
      ],
    },
  },
  ways: {
    railTrail: carFree({ is_rail_trail: true }),
    tunnel: { tunnels: [way('quiet', 'none')] },
    steps: { ...carFree(), ...steps },
    ferry: { waters: [{ has_shore: true, geometry: EVERYWHERE }], ...lesser('ferry'), ...ferry },
    street: lesser('street'),
    railway: { railways: [lineOf({ is_tunnel: false })] },
  },
  services,
  land: {
    ...samplesOf(Object.keys(palette.cover), cover => ({
      landCover: [{ cover, geometry: EVERYWHERE }],
    })),
    lake: {
      waterways: [lineOf({ kind: 'river' })],
      waters: [{ has_shore: true, geometry: oval(19, 11) }],
    },
    country: { borders: [lineOf({ admin_level: 2 })] },
    state: { borders: [lineOf({ admin_level: 4 })] },
  },
};
