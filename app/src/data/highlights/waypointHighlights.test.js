import { waypointHighlights } from './waypointHighlights.js';

const INN = { name: 'Inn', description: '', symbol: '', position: [10, 47] };

const highlightsOf = (waypoint, existing = []) =>
  waypointHighlights([{ ...INN, ...waypoint }], { existing, untitled: 'Waypoint' });

test.each([
  ['Scenic Area', 'view'],
  ['Restaurant', 'cafe'],
  ['Campground', 'campsite'],
  ['bicycle_repair_station', 'repair'],
  ['Flag, Blue', 'other'],
])('the symbol %s becomes the category %s', (symbol, category) => {
  expect(highlightsOf({ symbol })[0].category).toBe(category);
});

test('a waypoint without a name gets a title', () => {
  expect(highlightsOf({ name: '' })[0].title).toBe('Waypoint');
});

test('long texts are cut to a highlight’s limits', () => {
  const [{ title, note }] = highlightsOf({ name: 'a'.repeat(99), description: 'b'.repeat(999) });
  expect([title.length, note.length]).toEqual([60, 500]);
});

test('a waypoint that is a highlight already is not added again', () => {
  expect(highlightsOf({}, [{ title: 'Inn', lon: 10, lat: 47 }])).toEqual([]);
});
