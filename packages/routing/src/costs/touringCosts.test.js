import { describe, expect, it } from 'vitest';
import { routeOver, way } from '../../test/sketch.js';

// Each rule is a choice between a direct kilometre and a longer way round.
const direct = facts => way('0,0 500,0 1000,0', facts);

function wayRound(lengthKm, facts) {
  const northM = (lengthKm - 1) * 500;
  return way(`0,0 0,${northM} 1000,${northM} 1000,0`, facts);
}

/** The length of the way that is chosen, without the lanes that lead to the choice and from it. */
function chosenKm(ways, landscape) {
  const approaches = [way('-200,0 0,0'), way('1000,0 1200,0')];
  const route = routeOver([...approaches, ...ways], {
    from: [-200, 0],
    to: [1200, 0],
    ...landscape,
  });
  return Number((route.lengthKm - 0.4).toFixed(1));
}

it('takes the shorter of two equal ways', () => {
  expect(chosenKm([direct(), wayRound(1.1)])).toBe(1);
});

describe('surface', () => {
  it('prefers 2 km of quiet asphalt to 1 km of sand', () => {
    expect(chosenKm([direct({ surface: 'rough', traffic: 'none' }), wayRound(2)])).toBe(2);
  });

  it('rides good gravel rather than half as far again', () => {
    expect(chosenKm([direct({ surface: 'firm' }), wayRound(1.5)])).toBe(1);
  });

  it('distrusts a track whose surface is not known', () => {
    expect(chosenKm([direct({ kind: 'track', surface: 'unknown' }), wayRound(1.5)])).toBe(1.5);
  });
});

describe('traffic', () => {
  const mainRoad = { kind: 'secondary', traffic: 'heavy' };

  it('rides twice as far to avoid heavy traffic', () => {
    expect(chosenKm([direct(mainRoad), wayRound(2)])).toBe(2);
  });

  it.each(['track', 'lane'])('minds a main road much less with a cycle %s', cyclewayRight => {
    expect(chosenKm([direct({ ...mainRoad, cyclewayRight }), wayRound(2)])).toBe(1);
  });

  it('gains nothing from the lane of the oncoming side', () => {
    expect(chosenKm([direct({ ...mainRoad, cyclewayLeft: 'lane' }), wayRound(2)])).toBe(2);
  });
});

describe('signposts', () => {
  it('rides a third further on a signposted route', () => {
    expect(chosenKm([direct(), wayRound(1.3, { isSigned: true })])).toBe(1.3);
  });

  it('does not follow them onto a rough way', () => {
    expect(chosenKm([direct({ isSigned: true, surface: 'rough' }), wayRound(1.5)])).toBe(1.5);
  });

  it('does not follow them into heavy traffic', () => {
    expect(chosenKm([direct({ isSigned: true, traffic: 'heavy' }), wayRound(1.5)])).toBe(1.5);
  });
});

describe('access', () => {
  it('prefers a public way to one for farm traffic', () => {
    expect(chosenKm([direct({ access: 'farm' }), wayRound(1.1)])).toBe(1.1);
  });

  it('keeps off a road whose side path is compulsory', () => {
    expect(chosenKm([direct({ access: 'sidepath' }), wayRound(2)])).toBe(2);
  });

  it('keeps off a road whose side path is compulsory in the rider’s direction', () => {
    expect(chosenKm([direct({ hasSidepathForward: true }), wayRound(2)])).toBe(2);
  });

  it('ignores a side path that is compulsory only for oncoming riders', () => {
    expect(chosenKm([direct({ hasSidepathBackward: true }), wayRound(1.1)])).toBe(1);
  });

  it('uses that road where the side path is not mapped', () => {
    expect(chosenKm([direct({ access: 'sidepath' })])).toBe(1);
  });

  it('goes any distance round a closed barrier', () => {
    const barriers = [{ corner: '500,0', isClosed: true }];
    expect(chosenKm([direct(), wayRound(30)], { barriers })).toBe(30);
  });

  it('goes a little way round a stile', () => {
    const barriers = [{ corner: '500,0', isClosed: false }];
    expect(chosenKm([direct(), wayRound(1.1)], { barriers })).toBe(1.1);
  });

  it('passes a stile rather than go far round', () => {
    const barriers = [{ corner: '500,0', isClosed: false }];
    expect(chosenKm([direct(), wayRound(2)], { barriers })).toBe(1);
  });
});

describe('one-way streets', () => {
  it('rides with the flow', () => {
    expect(chosenKm([direct({ oneway: 1 }), wayRound(1.1)])).toBe(1);
  });

  it('rides round rather than push against the flow', () => {
    expect(chosenKm([direct({ oneway: -1 }), wayRound(3)])).toBe(3);
  });

  it('pushes against the flow of a quiet street rather than go very far round', () => {
    expect(chosenKm([direct({ oneway: -1 }), wayRound(30)])).toBe(1);
  });

  it('never goes against the flow of a fast road', () => {
    expect(chosenKm([direct({ oneway: -1, kind: 'primary' }), wayRound(30)])).toBe(30);
  });
});

describe('getting off the bike', () => {
  /** The direct way, with a piece of another kind that starts halfway. */
  function interruptedBy(lengthM, facts) {
    const end = `${500 + lengthM},0`;
    return [way('0,0 500,0'), way(`500,0 ${end}`, facts), way(`${end} 1000,0`)];
  }

  it('prefers a 300 m detour to a short flight of steps', () => {
    const steps = interruptedBy(3, { kind: 'steps', access: 'push' });
    expect(chosenKm([...steps, wayRound(1.3)])).toBe(1.3);
  });

  it('prefers a 300 m detour to pushing for 100 m', () => {
    expect(chosenKm([...interruptedBy(100, { access: 'push' }), wayRound(1.3)])).toBe(1.3);
  });

  it('pushes over a footbridge to save 2 km', () => {
    expect(chosenKm([...interruptedBy(30, { access: 'push' }), wayRound(3)])).toBe(1);
  });

  it('rides to a bridge nearby rather than wait for a ferry', () => {
    expect(chosenKm([...interruptedBy(50, { kind: 'ferry' }), wayRound(2)])).toBe(2);
  });

  it('takes the ferry where the bridge is far', () => {
    expect(chosenKm([...interruptedBy(50, { kind: 'ferry' }), wayRound(8)])).toBe(1);
  });
});

describe('hills', () => {
  /** Terrain with this profile along the direct way, and `elsewhere` away from it. */
  const alongDirectWay = (profile, elsewhere = () => 0) => ({
    heightAt: (eastM, northM) =>
      500 + (northM === 0 ? profile : elsewhere)(Math.min(1000, Math.max(0, eastM))),
  });
  const hillOf = heightM => eastM => heightM * (1 - Math.abs(eastM - 500) / 500);

  it('goes round a hill', () => {
    expect(chosenKm([direct(), wayRound(1.5)], alongDirectWay(hillOf(40)))).toBe(1.5);
  });

  it('prefers a gentle climb to a steep one of the same height', () => {
    const wall = eastM => (eastM < 500 ? 0 : 30);
    const ramp = eastM => 0.03 * eastM;
    expect(chosenKm([direct(), wayRound(1.3)], alongDirectWay(wall, ramp))).toBe(1.3);
  });

  it('does not take the roofs along a street for hills', () => {
    const blocks = Array.from({ length: 20 }, (_, block) =>
      way(`${50 * block},0 ${50 * block + 50},0`),
    );
    const roofs = eastM => (eastM % 100 === 0 ? 0 : 5);
    expect(chosenKm([...blocks, wayRound(1.2)], alongDirectWay(roofs))).toBe(1);
  });

  it('does not count the hill above a tunnel', () => {
    const tunnel = direct({ isTunnel: true });
    expect(chosenKm([tunnel, wayRound(1.1)], alongDirectWay(hillOf(100)))).toBe(1);
  });

  it('does not count the valley under a bridge', () => {
    const bridge = direct({ isBridge: true });
    expect(chosenKm([bridge, wayRound(1.1)], alongDirectWay(hillOf(-100)))).toBe(1);
  });
});
