import PlaceDetailScreen from './PlaceDetailScreen.js';

export const PLACE_SCREENS = [
  { name: 'PlaceDetail', component: PlaceDetailScreen, getId: ({ params }) => params.place.id },
];
