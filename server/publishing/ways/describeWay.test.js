import { describe, expect, it } from 'vitest';
import { barrierAccess } from './access.js';
import { describeWay } from './describeWay.js';

const parseTags = text => Object.fromEntries(text.split(' ').map(tag => tag.split('=')));
const meaningOf = text => describeWay(parseTags(text));

describe('kind', () => {
  it.each([
    ['highway=primary_link', 'primary'],
    ['highway=service service=parking_aisle', 'driveway'],
    ['highway=path bicycle=designated foot=designated', 'cycleway'],
    ['highway=path foot=designated', 'footway'],
    ['highway=residential construction=minor', 'residential'],
    ['man_made=pier', 'footway'],
    ['route=ferry', 'ferry'],
  ])('of %s is %s', (tags, kind) => {
    expect(meaningOf(tags).kind).toBe(kind);
  });

  it.each([
    'highway=construction construction=cycleway',
    'highway=proposed bicycle=designated',
    'highway=residential construction=yes',
    'highway=cycleway proposed=yes',
    'route=ferry disused=yes',
  ])('%s is no way at all', tags => {
    expect(meaningOf(tags)).toBeNull();
  });
});

describe('access', () => {
  it.each([
    ['highway=residential', 'ride'],
    ['highway=track access=private', 'none'],
    ['highway=track access=no vehicle=yes', 'ride'],
    ['highway=track access=yes vehicle=no', 'none'],
    ['highway=track vehicle=no bicycle=yes', 'ride'],
    ['highway=track vehicle=yes bicycle=no', 'none'],
    ['highway=track access=agricultural;forestry', 'farm'],
    ['highway=track access=agricultural bicycle=yes', 'ride'],
    ['highway=service access=private;destination', 'ride'],
    ['highway=motorway bicycle=yes', 'none'],
    ['highway=primary motorroad=yes bicycle=use_sidepath', 'none'],
    ['highway=secondary bicycle=use_sidepath', 'sidepath'],
    ['highway=footway', 'push'],
    ['highway=footway access=yes', 'push'],
    ['highway=footway access=private', 'none'],
    ['highway=footway bicycle=yes', 'ride'],
    ['highway=cycleway bicycle=dismount', 'push'],
    ['highway=steps bicycle=yes', 'push'],
    ['highway=path sac_scale=hiking', 'ride'],
    ['highway=path sac_scale=mountain_hiking', 'none'],
    ['highway=path mtb:scale=2+ bicycle=yes', 'none'],
    ['route=ferry bicycle=no', 'none'],
  ])('to %s is %s', (tags, access) => {
    expect(meaningOf(tags).access).toBe(access);
  });

  it.each([
    ['barrier=bollard', 'ride'],
    ['barrier=gate access=private', 'none'],
    ['barrier=gate access=no vehicle=yes', 'ride'],
    ['barrier=gate vehicle=no bicycle=yes', 'ride'],
    ['barrier=gate locked=yes', 'none'],
    ['barrier=lift_gate access=forestry', 'ride'],
    ['barrier=fence', 'none'],
    ['barrier=kissing_gate', 'push'],
    ['barrier=kissing_gate bicycle=yes', 'ride'],
  ])('past %s is %s', (tags, access) => {
    expect(barrierAccess(parseTags(tags))).toBe(access);
  });
});

describe('the direction for bicycles', () => {
  it.each([
    ['oneway=yes', 1],
    ['oneway=-1', -1],
    ['junction=roundabout', 1],
    ['junction=roundabout oneway=no', 0],
    ['oneway=yes oneway:bicycle=no', 0],
    ['oneway:bicycle=yes', 1],
    ['bicycle:forward=no', -1],
    ['vehicle:backward=no', 1],
    ['vehicle:backward=no bicycle:backward=yes', 0],
    ['vehicle:backward=no bicycle=yes', 0],
    ['oneway=yes cycleway=opposite', 0],
    ['oneway=yes cycleway:left=opposite_lane', 0],
    ['oneway=yes cycleway:left=lane cycleway:left:oneway=-1', 0],
    ['oneway=yes cycleway:left=track cycleway:left:oneway=no', 0],
    ['oneway=yes cycleway:left=separate cycleway:left:oneway=-1', 1],
  ])('with %s is %i', (tags, oneway) => {
    expect(meaningOf(`highway=residential ${tags}`).oneway).toBe(oneway);
  });
});

describe('surface', () => {
  it.each([
    ['highway=residential', 'paved'],
    ['highway=track', 'unknown'],
    ['highway=path', 'unknown'],
    ['highway=track tracktype=grade1', 'paved'],
    ['highway=track tracktype=grade1 surface=gravel', 'firm'],
    ['highway=track tracktype=grade4 surface=gravel', 'rough'],
    ['highway=track surface=asphalt smoothness=very_bad', 'rough'],
    ['highway=track surface=concrete:plates', 'paved'],
    ['highway=track surface=gravel;grass', 'rough'],
    ['highway=track surface=unpaved', 'unknown'],
    ['highway=cycleway surface=unpaved', 'firm'],
    ['highway=cycleway surface=soil', 'rough'],
    ['highway=cycleway surface=Schotter', 'unknown'],
    ['highway=residential surface=cobblestone', 'rough'],
  ])('of %s is %s', (tags, surface) => {
    expect(meaningOf(tags).surface).toBe(surface);
  });
});

describe('traffic', () => {
  it.each([
    ['highway=cycleway', 'none'],
    ['highway=unclassified motor_vehicle=agricultural', 'none'],
    ['highway=unclassified maxspeed=100', 'light'],
    ['highway=unclassified maxspeed=100 oneway=yes', 'moderate'],
    ['highway=unclassified ref=OA12', 'moderate'],
    ['highway=tertiary', 'moderate'],
    ['highway=tertiary maxspeed=DE:zone30', 'light'],
    ['highway=tertiary maxspeed=100 lanes=2', 'heavy'],
    ['highway=tertiary lanes=4', 'heavy'],
    ['highway=secondary', 'heavy'],
    ['highway=secondary maxspeed=30', 'moderate'],
  ])('on %s is %s', (tags, traffic) => {
    expect(meaningOf(tags).traffic).toBe(traffic);
  });
});

describe('a road’s own cycleway', () => {
  it.each([
    ['cycleway=track', 'track', 'track'],
    ['cycleway:right=lane', null, 'lane'],
    ['cycleway=lane oneway=yes', null, 'lane'],
    ['cycleway=opposite_lane oneway=yes', 'lane', null],
    ['cycleway:both=separate', null, null],
  ])('with %s is %s on the left and %s on the right', (tags, cyclewayLeft, cyclewayRight) => {
    expect(meaningOf(`highway=secondary ${tags}`)).toMatchObject({ cyclewayLeft, cyclewayRight });
  });
});

it('knows a side path that is compulsory in one direction only', () => {
  expect(meaningOf('highway=tertiary bicycle:backward=use_sidepath')).toMatchObject({
    hasSidepathForward: false,
    hasSidepathBackward: true,
  });
});

it('counts a viaduct as a bridge', () => {
  expect(meaningOf('highway=cycleway bridge=viaduct').isBridge).toBe(true);
});

it('does not count a gateway through a house as a tunnel', () => {
  expect(meaningOf('highway=residential tunnel=building_passage').isTunnel).toBe(false);
});

it('knows a cycleway on a former railway as a rail trail', () => {
  expect(meaningOf('highway=cycleway railway=abandoned').isRailTrail).toBe(true);
});
