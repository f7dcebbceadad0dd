import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderPiece } from '../../test/renderApp.js';
import { toastShown } from '../data/toasts/toastSlice.js';
import { PillButton } from './PillButton.js';
import { useConfirm } from './useConfirm.js';

function Asker({ onAnswer }) {
  const confirm = useConfirm();
  const ask = () => confirm({ title: 'Delete the tour?', confirmLabel: 'Delete' }).then(onAnswer);
  return <PillButton label="Ask" onPress={ask} />;
}

async function ask() {
  const onAnswer = jest.fn();
  await renderPiece(<Asker onAnswer={onAnswer} />);
  fireEvent.press(screen.getByRole('button', { name: 'Ask' }));
  await screen.findByText('Delete the tour?');
  return onAnswer;
}

const press = name => act(async () => fireEvent.press(screen.getByRole('button', { name })));

test.each([
  ['Delete', true],
  ['Cancel', false],
  ['Close', false],
])('pressing %s answers the question with %s', async (button, answer) => {
  const onAnswer = await ask();
  await press(button);
  expect(onAnswer).toHaveBeenCalledWith(answer);
});

test('an open sheet hides the screen from screen readers', async () => {
  await ask();
  expect(screen.queryByRole('button', { name: 'Ask' })).toBeNull();
});

test('the screen is back once the sheet closes', async () => {
  await ask();
  await press('Cancel');
  expect(screen.getByRole('button', { name: 'Ask' })).toBeOnTheScreen();
});

test('a toast shows its text', async () => {
  const { store } = await renderPiece(null);
  act(() => void store.dispatch(toastShown({ textKey: 'common.loadFailed' })));
  expect(await screen.findByText('This could not be loaded')).toBeOnTheScreen();
});
