import { spaceOutLabels } from './spaceOutLabels.js';

const TOWNS = [
  { name: 'Durach', importance: 2, lon: 10.34, lat: 47.66 },
  { name: 'Kempten', importance: 9, lon: 10.32, lat: 47.73 },
  { name: 'Augsburg', importance: 10, lon: 10.9, lat: 48.37 },
];

const namesAt = (zoom, towns = TOWNS) =>
  spaceOutLabels(towns, { bbox: [10, 47.5, 10.6, 48], zoom }).map(label => label.name);

test('the towns in view are labelled where there is room', () => {
  expect(namesAt(11)).toEqual(['Kempten', 'Durach']);
});

test('from further out, the lesser of two neighbours gives way', () => {
  expect(namesAt(8)).toEqual(['Kempten']);
});

test('a town that lies in two regions is labelled once', () => {
  expect(namesAt(11, [TOWNS[1], { ...TOWNS[1] }])).toEqual(['Kempten']);
});
