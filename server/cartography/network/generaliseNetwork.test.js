import { range } from 'd3-array';
import { describe, expect, it } from 'vitest';
import {
  AREA,
  cycleway,
  eastwards,
  lane,
  northwards,
  road,
  street,
  track,
} from '../test/madeUpWays.js';
import { generaliseNetwork } from './generaliseNetwork.js';
import { generaliseRailways } from './generaliseRailways.js';

const RANKS = ['quiet', 'gravel', 'busy', 'closed', 'street', 'hairline', 'ferry'];
const TWO_ROADS = [0, 300].map(x => road(northwards(x, ...range(-100, 101))));
const ACROSS = eastwards(0, 0, 300);

/** The rank of each of these ways, when they lie between two roads that are 300 dp apart. */
function ranksOf(...ways) {
  const { ofRank } = generaliseNetwork([...TWO_ROADS, ...ways], AREA);
  return ways.map(way => RANKS.find(rank => ofRank(rank).some(edge => edge.way === way)) ?? null);
}

describe('a way from one road to another', () => {
  it.each([
    ['a lane', 'quiet', lane(ACROSS)],
    ['a paved track', 'quiet', track(ACROSS, { surface: 'paved' })],
    ['a firm track', 'gravel', track(ACROSS)],
    ['a rough track', 'hairline', track(ACROSS, { surface: 'rough' })],
    ['a signed rough track', 'quiet', track(ACROSS, { surface: 'rough', network: 'local' })],
    ['a signed main road', 'busy', road(ACROSS, { network: 'national' })],
    ['a motorway', 'closed', road(ACROSS, { kind: 'motorway', access: 'none' })],
    ['a private lane', null, lane(ACROSS, { access: 'none' })],
  ])('as %s has the rank %s', (_name, rank, way) => {
    expect(ranksOf(way)).toEqual([rank]);
  });
});

describe('where a way leads', () => {
  it('sets back a short lane to a farm', () => {
    expect(ranksOf(lane(eastwards(0, 0, 100)))).toEqual(['street']);
  });

  it('keeps a long lane up a valley, but not its short side branch', () => {
    const valley = lane(eastwards(0, 0, 50, 250));
    expect(ranksOf(valley, lane(northwards(50, 0, 80)))).toEqual(['quiet', 'street']);
  });

  it('counts a lane that goes on only as a private way as a dead end', () => {
    const closed = lane(eastwards(0, 100, 300), { access: 'none' });
    expect(ranksOf(lane(eastwards(0, 0, 100)), closed)).toEqual(['street', null]);
  });

  it('leaves out a rough track that ends in a field', () => {
    expect(ranksOf(track(eastwards(0, 0, 100), { surface: 'rough' }))).toEqual([null]);
  });

  it('brings forward the one street that takes a lane on through a village', () => {
    const direct = street(eastwards(0, 240, 300));
    const roundabout = street([[240, 0], ...eastwards(30, 240, 300)]);
    expect(ranksOf(lane(eastwards(0, 0, 240)), direct, roundabout)).toEqual([
      'quiet',
      'quiet',
      'street',
    ]);
  });

  it('keeps the signed one of two ways that run too close to tell apart', () => {
    const signed = cycleway(eastwards(4, 0, 300), { network: 'local' });
    expect(ranksOf(cycleway(ACROSS), signed)).toEqual(['street', 'quiet']);
  });
});

describe('roadside paths', () => {
  const draw = (...ways) => generaliseNetwork(ways, AREA);
  const sidesOf = (...ways) => draw(...ways).roadsideRows.map(row => row.side);
  const quietLinesOf = (...ways) => draw(...ways).lines.filter(line => line.rank === 'quiet');

  it.each([
    ['left', eastwards(0.8, 0, 300)],
    ['left', eastwards(0.8, 300, 0)],
    ['right', eastwards(-0.8, 0, 300)],
  ])('finds a separate path on the %s, whichever way it is drawn', (side, points) => {
    expect(sidesOf(road(ACROSS), cycleway(points))).toEqual([side]);
  });

  it('does not also draw that path as a line', () => {
    expect(quietLinesOf(road(ACROSS), cycleway(eastwards(0.8, 0, 300)))).toEqual([]);
  });

  it('draws the path from where it leaves the road', () => {
    const [{ points }] = quietLinesOf(
      road(ACROSS),
      cycleway([...eastwards(1, 0, 100), [100, 200]]),
    );
    expect(points[0][0]).toBeCloseTo(100, -1);
    expect(points.at(-1)).toEqual([100, 200]);
  });

  it('draws one row for a path that is both tagged on the road and mapped beside it', () => {
    const tagged = road(ACROSS, { cyclewayLeft: 'track' });
    expect(sidesOf(tagged, cycleway(eastwards(0.8, 0, 300)))).toEqual(['left']);
  });

  it('keeps a tagged path on its side where the road is drawn the other way', () => {
    const first = road(eastwards(0, 0, 100), { cyclewayLeft: 'track' });
    const reversed = road(eastwards(0, 200, 100), { cyclewayRight: 'track' });
    expect(sidesOf(first, reversed)).toEqual(['left']);
  });

  it.each([
    ['crosses the road', cycleway(northwards(150, -100, 100))],
    ['keeps its distance', cycleway(eastwards(6, 0, 300))],
    ['is rough', track(eastwards(0.8, 0, 300), { surface: 'rough' })],
    ['is for walkers', cycleway(eastwards(0.8, 0, 300), { kind: 'footway', access: 'push' })],
  ])('ignores a path that %s', (_name, path) => {
    expect(sidesOf(road(ACROSS), path)).toEqual([]);
  });
});

it('draws a double-track railway as one line', () => {
  const tracks = [0, 0.3].map(y => ({ isTunnel: false, points: eastwards(y, 0, 300) }));
  expect(generaliseRailways(tracks, AREA)).toHaveLength(1);
});
