import AboutScreen from './AboutScreen.js';
import DeleteAccountScreen from './DeleteAccountScreen.js';
import EditNameScreen from './EditNameScreen.js';
import LanguageScreen from './LanguageScreen.js';
import LicenceListScreen from './LicenceListScreen.js';
import PrivacyScreen from './PrivacyScreen.js';
import ProfileScreen from './ProfileScreen.js';

export const PROFILE_SCREENS = [
  { name: 'Profile', component: ProfileScreen, isTab: true },
  { name: 'Language', component: LanguageScreen },
  { name: 'EditName', component: EditNameScreen },
  { name: 'DeleteAccount', component: DeleteAccountScreen },
  { name: 'About', component: AboutScreen },
  { name: 'Privacy', component: PrivacyScreen },
  { name: 'Licences', component: LicenceListScreen },
];
