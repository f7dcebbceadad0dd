import { writeGpx } from '@radblatt/shared/gpx/writeGpx.js';
import { act, screen } from '@testing-library/react-native';
import { launchApp } from '../../test/launchApp.js';
import { renderApp } from '../../test/renderApp.js';
import { EAST_TOUR } from '../../test/touring.js';

async function launchWithAttachment(os) {
  const app = await launchApp({ os });
  const bytes = new TextEncoder().encode([...writeGpx(EAST_TOUR)].join(''));
  return { app, uri: await app.controls.pickers.offerFile({ name: 'Für dich.gpx', bytes }) };
}

describe.each(['android', 'ios'])('on %s', os => {
  test('a file that launches the app is previewed', async () => {
    const { app, uri } = await launchWithAttachment(os);
    app.controls.links.launchWith(uri);
    await renderApp({ app });
    expect(await screen.findByLabelText('Length: 30.0 km')).toBeOnTheScreen();
  });

  test('a file that arrives while the app runs is previewed', async () => {
    const { app, uri } = await launchWithAttachment(os);
    await renderApp({ app });
    await act(async () => app.controls.links.receive(uri));
    expect(await screen.findByLabelText('Length: 30.0 km')).toBeOnTheScreen();
  });
});
