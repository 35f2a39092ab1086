import {BrandingScreen} from '../../screens/admin/branding/BrandingScreen';
import {ErpConnectionScreen} from '../../screens/admin/erp/ErpConnectionScreen';
import {SellerFormScreen} from '../../screens/admin/sellers/SellerFormScreen';
import {SellersScreen} from '../../screens/admin/sellers/SellersScreen';
import {TeamSalesScreen} from '../../screens/admin/teamSales/TeamSalesScreen';
import {ROUTES} from '../routes';

export const adminScreens = [
  {name: ROUTES.teamSales, component: TeamSalesScreen},
  {name: ROUTES.sellers, component: SellersScreen},
  {name: ROUTES.sellerForm, component: SellerFormScreen},
  {name: ROUTES.branding, component: BrandingScreen},
  {name: ROUTES.erpConnection, component: ErpConnectionScreen},
];
