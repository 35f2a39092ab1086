import {SendMirrorScreen} from '../../screens/mirror/SendMirrorScreen';
import {ROUTES} from '../routes';

export const mirrorScreens = [
  {name: ROUTES.sendMirror, component: SendMirrorScreen},
];
