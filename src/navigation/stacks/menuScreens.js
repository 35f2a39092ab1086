import {SyncScreen} from '../../screens/menu/SyncScreen';
import {ROUTES} from '../routes';

export const menuScreens = [{name: ROUTES.sync, component: SyncScreen}];
