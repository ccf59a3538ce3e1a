import ResetPasswordScreen from './ResetPasswordScreen.js';
import SignInScreen from './SignInScreen.js';

export const ACCOUNT_SCREENS = [
  { name: 'SignIn', component: SignInScreen },
  { name: 'ResetPassword', component: ResetPasswordScreen },
];
