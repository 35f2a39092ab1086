import {CustomerPickerScreen} from '../../screens/orders/CustomerPickerScreen';
import {OrderDetailScreen} from '../../screens/orders/detail/OrderDetailScreen';
import {OrderEditorScreen} from '../../screens/orders/editor/OrderEditorScreen';
import {ROUTES} from '../routes';

export const orderScreens = [
  {name: ROUTES.customerPicker, component: CustomerPickerScreen},
  {name: ROUTES.orderEditor, component: OrderEditorScreen},
  {name: ROUTES.orderDetail, component: OrderDetailScreen},
];
