import { fireEvent } from '@testing-library/react-native';
import { launchApp } from '../support/launchApp.js';

async function launchWithBanner(screenSize) {
  const app = await launchApp({ permission: 'denied' });
  await app.findByRole('button', { name: 'Allow' });
  // The event bubbles to the screen's root view.
  fireEvent(app.getByRole('button', { name: 'Allow' }), 'layout', {
    nativeEvent: { layout: screenSize },
  });
  return app;
}

test('a tall screen shows "Near me" below the banner', async () => {
  const app = await launchWithBanner({ width: 390, height: 760 });

  expect(app.getByRole('button', { name: 'Near me' })).toBeTruthy();
});

test('a short screen shows "Near me" only after the banner is dismissed', async () => {
  const app = await launchWithBanner({ width: 320, height: 500 });
  expect(app.queryByRole('button', { name: 'Near me' })).toBeNull();

  await app.pressButton('Dismiss');

  expect(app.getByRole('button', { name: 'Near me' })).toBeTruthy();
});
