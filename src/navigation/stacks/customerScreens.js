import {CustomerDetailScreen} from '../../screens/customers/CustomerDetailScreen';
import {CustomerFormScreen} from '../../screens/customers/CustomerFormScreen';
import {ROUTES} from '../routes';

export const customerScreens = [
  {name: ROUTES.customerDetail, component: CustomerDetailScreen},
  {name: ROUTES.customerForm, component: CustomerFormScreen},
];
