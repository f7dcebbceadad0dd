import { act, fireEvent, screen } from '@testing-library/react-native';
import { launchRecording, recordingOf, ride } from '../../test/recording.js';
import { renderApp } from '../../test/renderApp.js';

// Without its parameters, this screen throws.
const BROKEN_ROUTE = { name: 'Days' };

beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => console.error.mockRestore());

test('a screen that throws leads back to the map', async () => {
  await renderApp({ route: BROKEN_ROUTE });
  await screen.findByText('This screen ran into a problem');
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  expect(await screen.findByTestId('map')).toBeOnTheScreen();
});

test('a screen that throws does not stop the recording', async () => {
  const app = await renderApp({ app: await launchRecording(), route: BROKEN_ROUTE });
  await act(() => ride(app, { distanceM: 500 }));
  expect(recordingOf(app).ride.lengthKm).toBeCloseTo(0.5, 1);
});
