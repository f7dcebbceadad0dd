const SYSTEM_BARS = { top: 32, bottom: 20 };
const LONG_PRESS_MS = 800;

/** Mirrors the stand-ins' controls: `controls.gps.moveTo(…)` makes that call inside the page. */
function remoteControls(page, path = []) {
  return new Proxy(() => {}, {
    get: (target, name) => remoteControls(page, [...path, name]),
    apply: (target, self, args) =>
      page.evaluate(
        ([[group, name], values]) => {
          const control = window.phone.controls[group][name];
          return typeof control === 'function' ? control(...values) : control;
        },
        [path, args],
      ),
  });
}

/** Touches the map that shows, at [lon, lat] positions. */
function createMapGestures(page, controls) {
  async function pointOf(position) {
    await controls.map.settled();
    const point = await controls.map.pointOf(position);
    const isOnMap = await page.evaluate(
      ({ x, y }) => Boolean(document.elementFromPoint(x, y)?.closest('.map')),
      point,
    );
    if (!isOnMap) throw new Error(`${position} is off the screen, or under a button or panel`);
    return point;
  }

  return {
    async lookAt(position, zoom = 13) {
      await controls.map.settled();
      await controls.map.panTo(position, zoom);
      await controls.map.settled();
    },

    async tap(position) {
      const { x, y } = await pointOf(position);
      await page.mouse.click(x, y);
    },

    async longPress(position) {
      const { x, y } = await pointOf(position);
      await page.mouse.move(x, y);
      await page.mouse.down();
      // The page's own clock counts, as it also decides what a long press is.
      await page.evaluate(ms => new Promise(done => setTimeout(done, ms)), LONG_PRESS_MS);
      await page.mouse.up();
    },

    async dragPin(label, position) {
      const { x, y } = await pointOf(position);
      await page.getByTestId('map').getByRole('button', { name: label, exact: true }).hover();
      await page.mouse.down();
      await page.mouse.move(x, y, { steps: 3 });
      await page.mouse.up();
    },
  };
}

/** The app in a page, as a rider holds it. */
export async function createPhone(page, previewUrl) {
  const controls = remoteControls(page);
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SYSTEM_BARS });

  const launched = () => page.waitForFunction(() => window.phone);
  const visible = locator => locator.filter({ visible: true });

  return {
    controls,
    map: createMapGestures(page, controls),

    async launch({ os = 'android', isOnline = true } = {}) {
      await page.goto(`${previewUrl}?bare&os=${os}${isOnline ? '' : '&offline'}`);
      await launched();
    },

    /** Kills the app and starts it again. What it stored stays, and so does airplane mode. */
    async relaunch() {
      await page.evaluate(() => window.phone.disk.written());
      await page.goto(page.url().replace('&offline', ''));
      await launched();
    },

    button: name => page.getByRole('button', { name, exact: true }),
    field: name => page.getByRole('textbox', { name, exact: true }),
    text: text => visible(page.getByText(text, { exact: true })),
    openTab: name => page.getByRole('tablist').last().getByRole('tab', { name }).click(),
  };
}
