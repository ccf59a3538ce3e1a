import InviteMemberScreen from './InviteMemberScreen.js';
import SharedTripScreen from './SharedTripScreen.js';
import ShareTripScreen from './ShareTripScreen.js';

export const SHARING_SCREENS = [
  { name: 'ShareTrip', component: ShareTripScreen },
  { name: 'InviteMember', component: InviteMemberScreen },
  { name: 'SharedTrip', component: SharedTripScreen, getId: ({ params }) => params.token },
];
