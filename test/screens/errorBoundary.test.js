import { fireEvent, render, screen } from '@testing-library/react-native';
import LocaleProvider from '../../src/i18n/LocaleProvider.js';
import ErrorBoundary from '../../src/ui/ErrorBoundary.js';
import Text from '../../src/ui/Text.js';
import { ThemeContext, createTheme } from '../../src/ui/theme/theme.js';

function renderFailingScreen() {
  const fault = { error: new Error('render failed') };
  const onError = jest.fn();
  function FailingScreen() {
    if (fault.error) throw fault.error;
    return <Text>Recovered</Text>;
  }

  render(
    <ThemeContext value={createTheme({ isDark: false, isRtl: false })}>
      <LocaleProvider locale="en" deviceLocale={{ languageTag: 'en' }}>
        <ErrorBoundary onError={onError}>
          <FailingScreen />
        </ErrorBoundary>
      </LocaleProvider>
    </ThemeContext>,
  );
  return { fault, onError };
}

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

test('a render error is reported', () => {
  const { fault, onError } = renderFailingScreen();

  expect(onError).toHaveBeenCalledWith(fault.error);
});

test('Restart renders the screen again', () => {
  const { fault } = renderFailingScreen();
  fault.error = null;

  fireEvent.press(screen.getByRole('button', { name: 'Restart' }));

  expect(screen.getByText('Recovered')).toBeTruthy();
});
