import { screen } from '@testing-library/react-native';
import { launchApp } from '../../test/launchApp.js';
import { renderApp } from '../../test/renderApp.js';
import { press, storedHighlights, storeHighlight, typeInto } from '../../test/tours.js';

const openNew = () =>
  renderApp({ route: { name: 'HighlightEditor', params: { position: [10.3, 47.7] } } });

async function openStored() {
  const app = await launchApp();
  await storeHighlight(app);
  return renderApp({ app, route: { name: 'HighlightEditor', params: { highlightId: 'cafe' } } });
}

const backOnTheMap = () => screen.findByRole('button', { name: 'Plan' });

test('a new highlight is saved with what the rider entered', async () => {
  const app = await openNew();
  app.controls.pickers.willPickPhoto({ name: 'tent.jpg', bytes: 'photo' });
  await typeInto('Title', 'By the lake');
  await press('Campsite', 'radio');
  await typeInto('Note', 'Hot showers');
  await press('Add a photo');
  await press('Save');
  await backOnTheMap();
  expect(await storedHighlights(app)).toMatchObject([
    {
      title: 'By the lake',
      category: 'campsite',
      note: 'Hot showers',
      lon: 10.3,
      lat: 47.7,
      photoPath: expect.any(String),
    },
  ]);
});

test('a missing title is named beside its field', async () => {
  await openNew();
  await press('Save');
  expect(screen.getByText('Give the highlight a title')).toBeOnTheScreen();
});

test('an edit changes the stored highlight', async () => {
  const app = await openStored();
  await typeInto('Title', 'Café Speiche');
  await press('Save');
  await backOnTheMap();
  expect(await storedHighlights(app)).toMatchObject([{ title: 'Café Speiche', note: 'Plum cake' }]);
});

test('a save that fails says so and keeps what was typed', async () => {
  const { controls } = await openNew();
  await typeInto('Title', 'By the lake');
  controls.sqlite.setDiskFull(true);
  await press('Save');
  await screen.findByText(/^Not saved/);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('By the lake');
});

test('a photo that cannot be opened is reported', async () => {
  const { controls } = await openNew();
  controls.pickers.failNextPhoto();
  await press('Add a photo');
  expect(await screen.findByText(/photo could not be opened/)).toBeOnTheScreen();
});

test('going back asks before typed text is lost', async () => {
  await openNew();
  await typeInto('Title', 'By the lake');
  await press('Back');
  await press('Keep editing');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('By the lake');
});

test('discarded changes are not saved', async () => {
  const app = await openStored();
  await typeInto('Title', 'Café Speiche');
  await press('Back');
  await press('Discard');
  await backOnTheMap();
  expect(await storedHighlights(app)).toMatchObject([{ title: 'Café Klingel' }]);
});

test('a highlight is deleted once the rider confirms', async () => {
  const app = await openStored();
  await press('Delete');
  await screen.findByText('Delete “Café Klingel”?');
  await press('Delete');
  await backOnTheMap();
  expect(await storedHighlights(app)).toEqual([]);
});
