import { ACCOUNT_SCREENS } from '../account/screens.js';
import FavouriteButton from '../favourites/components/FavouriteButton.js';
import { FAVOURITE_SCREENS } from '../favourites/screens.js';
import { MAP_SCREENS } from '../map/screens.js';
import { SEARCH_SCREENS } from '../map/search/screens.js';
import { PLACE_SCREENS } from '../places/screens.js';
import { PROFILE_SCREENS } from '../profile/screens.js';
import InvitationList from '../sharing/components/InvitationList.js';
import { SHARING_SCREENS } from '../sharing/screens.js';
import { SUGGESTION_SCREENS } from '../suggestions/screens.js';
import { GPX_SCREENS } from '../trips/gpx/screens.js';
import { TRIP_SCREENS } from '../trips/screens.js';
import { SYNC_SCREENS } from '../trips/sync/screens.js';

// Components of a later feature that a screen of an earlier one renders. Passing them here keeps
// the features free of import cycles.
const EXTRA_PROPS_BY_ROUTE = { PlaceDetail: { FavouriteButton }, Trips: { InvitationList } };

const ROUTES = [
  ...MAP_SCREENS,
  ...FAVOURITE_SCREENS,
  ...TRIP_SCREENS,
  ...PROFILE_SCREENS,
  ...SEARCH_SCREENS,
  ...PLACE_SCREENS,
  ...SYNC_SCREENS,
  ...GPX_SCREENS,
  ...SHARING_SCREENS,
  ...SUGGESTION_SCREENS,
  ...ACCOUNT_SCREENS,
].map(({ component: Component, ...route }) => ({
  ...route,
  component: function RouteScreen(props) {
    return <Component {...props} {...EXTRA_PROPS_BY_ROUTE[route.name]} />;
  },
}));

export const TAB_ROUTES = ROUTES.filter((route) => route.isTab);
export const STACK_ROUTES = ROUTES.filter((route) => !route.isTab);
