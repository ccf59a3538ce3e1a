import FavouriteListScreen from './FavouriteListScreen.js';

export const FAVOURITE_SCREENS = [
  { name: 'Favourites', component: FavouriteListScreen, isTab: true },
];
