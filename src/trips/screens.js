import AddToTripScreen from './AddToTripScreen.js';
import ItineraryEditScreen from './ItineraryEditScreen.js';
import ItineraryListScreen from './ItineraryListScreen.js';
import ItineraryScreen from './ItineraryScreen.js';
import StopEditScreen from './StopEditScreen.js';
import StopScreen from './StopScreen.js';

export const TRIP_SCREENS = [
  { name: 'Trips', component: ItineraryListScreen, isTab: true },
  { name: 'Trip', component: ItineraryScreen },
  { name: 'EditTrip', component: ItineraryEditScreen },
  { name: 'Stop', component: StopScreen },
  { name: 'EditStop', component: StopEditScreen },
  { name: 'AddToTrip', component: AddToTripScreen },
];
