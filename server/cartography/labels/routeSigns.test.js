import { expect, it } from 'vitest';
import { routeTitle, shieldText } from './routeSigns.js';

it.each([
  ['Iller-Radweg', 'Iller-Radweg'],
  ['[D9] Weser-Romantische Straße [Bayern: Augsburg - Füssen]', 'Weser-Romantische Straße'],
  ['EuroVelo 15 - Rheinradweg - Variante Hafen', 'EuroVelo 15'],
  ['Radnetz Düsseldorf', null],
  [null, null],
])('writes the route %s as %s', (name, title) => {
  expect(routeTitle({ name })).toBe(title);
});

it.each([
  [{ ref: 'D9;EV6', name: null }, 'D9'],
  [{ ref: null, name: 'Klosterweg' }, null],
  [{ ref: 'lcn', name: null }, null],
  [{ ref: 'Schlosspark', name: null }, null],
  [{ ref: 'NRW', name: 'Radverkehrsnetz NRW' }, null],
])('gives the route %j the shield %s', (route, text) => {
  expect(shieldText(route)).toBe(text);
});
