const PHONE_SIZE = { width: 390, height: 844 };
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };
const BUNDLE_TIMEOUT_MS = 600_000;
const ACTION_TIMEOUT_MS = 30_000;
const CONTROL_ROLES = ['button', 'tab', 'link', 'radio', 'switch', 'checkbox'];

function createActions(page) {
  const onlyVisible = { visible: true };

  function findControl(name) {
    const [firstLocator, ...otherLocators] = CONTROL_ROLES.map((role) =>
      page.getByRole(role, { name, exact: true }),
    );
    // An open sheet comes after the screen below it.
    return otherLocators
      .reduce((locator, other) => locator.or(other), firstLocator)
      .filter(onlyVisible)
      .last();
  }

  function findText(text) {
    return page.getByText(text, { exact: true }).filter(onlyVisible).last();
  }

  return {
    press: (name) => findControl(name).click(),
    openTab: (name) => page.getByRole('tab', { name }).click(),
    pressText: (text) => findText(text).click(),
    waitForText: (text) => findText(text).waitFor(),
    scrollToText: (text) =>
      findText(text).evaluate((element) => element.scrollIntoView({ block: 'center' })),
    typeText: (label, text) =>
      page.getByLabel(label, { exact: true }).filter(onlyVisible).last().fill(text),
    signIn: ({ email, password }) =>
      page.evaluate((credentials) => window.signIn(credentials), { email, password }),
    signOut: () => page.evaluate(() => window.signOut()),
    setDeviceState: (state) =>
      page.evaluate((value) => window.simulatedDevice.store.setState(value), state),
  };
}

/**
 * Opens the preview on a fresh simulated phone and returns what a scene can do with it: `page`,
 * the actions above, whose names are exact strings or patterns, and `setNetwork`.
 */
export async function openPreview({ browser, previewUrl, ports, scene }) {
  const context = await browser.newContext({
    viewport: PHONE_SIZE,
    deviceScaleFactor: 2,
    reducedMotion: 'reduce',
    timezoneId: 'Europe/Berlin',
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const page = await context.newPage();
  page.on('pageerror', (error) => console.error(`${scene.name}: ${error.stack}`));
  const session = await context.newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
  await page.addInitScript((state) => (window.scriptedDeviceState = state), scene.device ?? {});
  const actions = createActions(page);

  /** `mode` is 'online', 'offline', 'unreachable' or 'stalled', as in the screen tests. */
  async function setNetwork(mode) {
    const backendPorts = Object.values(ports).map(String);
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    if (mode !== 'online') {
      await page.route(
        (url) => backendPorts.includes(url.port),
        (route) => mode !== 'stalled' && route.abort(),
      );
    }
    await actions.setDeviceState({ isConnected: mode !== 'offline' });
  }

  await page.goto(`${previewUrl}${scene.path ?? ''}`, { timeout: BUNDLE_TIMEOUT_MS });
  if (scene.account) await actions.signIn(scene.account);
  return { page, ...actions, setNetwork };
}
