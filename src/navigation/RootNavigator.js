import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useServices } from '../core/ServicesContext.js';
import { useTheme } from '../ui/theme/theme.js';
import TabNavigator from './TabNavigator.js';
import { createLinkingOptions } from './createLinkingOptions.js';
import { STACK_ROUTES } from './routes.js';

const Stack = createNativeStackNavigator();

function createNavigationTheme({ colors, isDark }) {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const { background, surface: card, border, text, link: primary } = colors;
  return { ...baseTheme, colors: { ...baseTheme.colors, background, card, border, text, primary } };
}

export default function RootNavigator() {
  const theme = useTheme();
  const { linking, splash } = useServices().adapters;
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const linkingOptions = useMemo(() => createLinkingOptions(linking), [linking]);

  return (
    <NavigationContainer
      theme={navigationTheme}
      direction={theme.isRtl ? 'rtl' : 'ltr'}
      linking={linkingOptions}
      onReady={splash.hide}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {STACK_ROUTES.map(({ name, component, options, getId }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={options}
            getId={getId}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
