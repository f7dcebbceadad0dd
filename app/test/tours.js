import { trackThrough } from '@radblatt/shared/touring/test/tracks.js';
import { measureTrack } from '@radblatt/shared/track/measureTrack.js';
import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { listHighlights } from '../src/data/highlights/highlightRepository.js';
import { saveHighlight } from '../src/data/highlights/highlightThunks.js';

/** A tour as the catalogue sends it. Unless given a track, it runs 4 km north and climbs 80 m. */
export function catalogueTour({
  track = trackThrough([0, 0, 700], [0, 4000, 780]),
  ...fields
} = {}) {
  return {
    id: fields.name ?? 'iller',
    regionId: 'de-kempten',
    type: 'signposted',
    name: 'Iller-Radweg',
    description: 'Am Fluss entlang.',
    descriptions: { de: 'Am Fluss entlang.', en: 'Along the river.' },
    ...measureTrack(track),
    ...track,
    ...fields,
  };
}

const CAFE = {
  id: 'cafe',
  title: 'Café Klingel',
  note: 'Plum cake',
  category: 'cafe',
  lon: 10.3,
  lat: 47.7,
  photoFile: null,
};

export const storeHighlight = ({ store }, changes) =>
  store.dispatch(saveHighlight({ ...CAFE, ...changes }));

export const storedHighlights = ({ services }) => listHighlights(services.database);

/** Waits for a control and presses it, without waiting for a handler that asks a question. */
export async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(control));
}

export async function typeInto(label, text) {
  const inputs = await screen.findAllByLabelText(label);
  await fireEventAsync.changeText(inputs.at(-1), text);
}
