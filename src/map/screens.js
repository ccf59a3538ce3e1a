import AmenityMapScreen from './AmenityMapScreen.js';
import FilterScreen from './FilterScreen.js';

export const MAP_SCREENS = [
  { name: 'Map', component: AmenityMapScreen, isTab: true },
  { name: 'Filters', component: FilterScreen },
];
