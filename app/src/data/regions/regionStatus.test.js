import { regionStatus } from './regionStatus.js';

const FREE = { freeOffer: true, version: 2 };
const PAID = { freeOffer: false, version: 2 };

test.each([
  ['a free region must be got first', { region: FREE }, 'get'],
  ['a paid region must be bought first', { region: PAID }, 'buy'],
  ['a lapsed region is offered for sale', { region: PAID, install: { version: 1 } }, 'buy'],
  [
    'a catalogue that is behind the install offers no update',
    { region: PAID, entitlement: { kind: 'region' }, install: { version: 3 } },
    'show',
  ],
  [
    'a map that is free no longer can still be shown',
    { region: PAID, entitlement: { kind: 'free' }, install: { version: 2 } },
    'show',
  ],
  [
    'a map that is free no longer must be bought to be updated',
    { region: PAID, entitlement: { kind: 'free' }, install: { version: 1 } },
    'buy',
  ],
])('%s', (name, facts, action) => {
  expect(regionStatus(facts).action).toBe(action);
});
