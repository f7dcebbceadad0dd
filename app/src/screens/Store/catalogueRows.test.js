import { catalogueRows } from './catalogueRows.js';

const COUNTRIES = { AT: 'Österreich', DE: 'Deutschland', DK: 'Dänemark' };
const REGIONS = [
  { name: 'Wachau', country: 'AT', freeOffer: false },
  { name: 'Pfalz', country: 'DE', freeOffer: false },
  { name: 'Bornholm', country: 'DK', freeOffer: false },
  { name: 'Östliches Stuttgart', country: 'DE', freeOffer: false },
  { name: 'Ries', country: 'DE', freeOffer: true },
];

const listed = text =>
  catalogueRows(REGIONS, { text, nameOfCountry: code => COUNTRIES[code], language: 'de' })
    .map(row => row.title ?? row.region.name)
    .join(', ');

test('Germany and free regions come first, and the rest go by the alphabet', () => {
  expect(listed('')).toBe(
    'Deutschland, Ries, Östliches Stuttgart, Pfalz, Dänemark, Bornholm, Österreich, Wachau',
  );
});

test.each(['oestl', 'OSTL', 'stuttgart östliches', 'östliches st'])(
  '"%s" finds its region',
  text => {
    expect(listed(text)).toBe('Deutschland, Östliches Stuttgart');
  },
);

test('a country’s name finds its regions', () => {
  expect(listed('dänemark')).toBe('Dänemark, Bornholm');
});
