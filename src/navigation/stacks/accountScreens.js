import {
  AcceptInvitationScreen,
  ResetPasswordScreen,
} from '../../screens/account/AccountLinkScreens';
import {ChangePasswordScreen} from '../../screens/account/ChangePasswordScreen';
import {ForgotPasswordScreen} from '../../screens/account/ForgotPasswordScreen';
import {SettingsScreen} from '../../screens/account/SettingsScreen';
import {SupportScreen} from '../../screens/account/SupportScreen';
import {ROUTES} from '../routes';

export const accountScreens = [
  {name: ROUTES.settings, component: SettingsScreen},
  {name: ROUTES.changePassword, component: ChangePasswordScreen},
  {name: ROUTES.support, component: SupportScreen},
];

export const signedOutAccountScreens = [
  {name: ROUTES.acceptInvitation, component: AcceptInvitationScreen},
  {name: ROUTES.forgotPassword, component: ForgotPasswordScreen},
  {name: ROUTES.resetPassword, component: ResetPasswordScreen},
];
