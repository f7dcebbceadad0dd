import { createFormat } from './createFormat.js';

const english = createFormat('en-GB', 'metric');
const german = createFormat('de-DE', 'metric');
const imperial = createFormat('en-US', 'imperial');
const plain = text => text.replaceAll('\u00a0', ' ');

test.each([
  [432, '430 m'],
  [997, '1.0 km'],
  [12_340, '12.3 km'],
  [99_960, '100 km'],
  [1_234_000, '1,234 km'],
])('%d m reads as %s', (metres, text) => {
  expect(plain(english.distance(metres))).toBe(text);
});

test('German uses a decimal comma', () => {
  expect(plain(german.distance(12_340))).toBe('12,3 km');
});

test('a marathon is 26.2 miles', () => {
  expect(plain(imperial.distance(42_195))).toBe('26.2 mi');
});

test('1,000 m of height is 3,281 feet', () => {
  expect(plain(imperial.height(1000))).toBe('3,281 ft');
});

test('5 m a second is 18 km/h', () => {
  expect(plain(english.speed(5))).toBe('18.0 km/h');
});

test('an unknown height is a dash', () => {
  expect(english.height(null)).toBe('–');
});

test('a height just under sea level has no minus sign', () => {
  expect(plain(english.height(-0.2))).toBe('0 m');
});

test('a duration counts hours past a day', () => {
  expect(english.duration(25 * 3600 + 2 * 60 + 3)).toBe('25:02:03');
});

test.each([
  [412_000_000, '412 MB'],
  [2_540_000_000, '2.5 GB'],
  [0, '0 kB'],
])('%d bytes read as %s', (count, text) => {
  expect(plain(english.bytes(count))).toBe(text);
});

test('a date without a time keeps its day', () => {
  expect(imperial.date('2026-05-01')).toBe('May 1, 2026');
});
