import { Keyboard } from 'react-native';
import { renderPiece } from '../../test/renderApp.js';
import { Sheet } from './Sheet.js';

afterEach(() => jest.restoreAllMocks());

test('a sheet closes the keyboard that would hide it', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await renderPiece(<Sheet title="Allgäu" onClose={jest.fn()} />);
  expect(dismiss).toHaveBeenCalledTimes(1);
});
