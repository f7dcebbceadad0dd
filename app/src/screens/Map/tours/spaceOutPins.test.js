import { at } from '@radblatt/shared/touring/test/tracks.js';
import { spaceOutPins } from './spaceOutPins.js';

function highlightAt(eastM, northM) {
  const [lon, lat] = at(eastM, northM);
  return { lon, lat };
}

const NEIGHBOURS = [highlightAt(0, 0), highlightAt(30, 0)];

test('from afar, neighbours share one pin', () => {
  expect(spaceOutPins(NEIGHBOURS, 6)).toHaveLength(1);
});

test('close up, each has its own', () => {
  expect(spaceOutPins(NEIGHBOURS, 16)).toHaveLength(2);
});

test('the map never gets more than 100 pins', () => {
  const crowd = Array.from({ length: 900 }, (_, index) =>
    highlightAt((index % 30) * 300, Math.floor(index / 30) * 300),
  );
  expect(spaceOutPins(crowd, 13).length).toBeLessThanOrEqual(100);
});
