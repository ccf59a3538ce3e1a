import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Icon from '../ui/Icon.js';
import { useTheme } from '../ui/theme/theme.js';
import { TAB_ROUTES } from './routes.js';

const Tab = createBottomTabNavigator();
const TAB_BAR_HEIGHT = 56;
const TAB_ICONS = { Map: 'map', Favourites: 'heart', Trips: 'calendar', Profile: 'person' };

export default function TabNavigator() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  function getScreenOptions({ route }) {
    const icon = TAB_ICONS[route.name];
    return {
      headerShown: false,
      title: t(`tabs.${route.name}`),
      tabBarActiveTintColor: colors.text,
      tabBarInactiveTintColor: colors.textMuted,
      tabBarAllowFontScaling: false,
      tabBarLabelPosition: 'below-icon',
      tabBarLabelStyle: { fontSize: 12, lineHeight: 16 },
      tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      tabBarIcon: ({ focused, color }) => (
        <Icon name={focused ? icon : `${icon}-outline`} size={24} color={color} />
      ),
    };
  }

  return (
    <Tab.Navigator screenOptions={getScreenOptions}>
      {TAB_ROUTES.map(({ name, component, options }) => (
        <Tab.Screen key={name} name={name} component={component} options={options} />
      ))}
    </Tab.Navigator>
  );
}
