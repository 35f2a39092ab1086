import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {CatalogScreen} from '../screens/catalog/CatalogScreen';
import {CustomersScreen} from '../screens/customers/CustomersScreen';
import {HomeScreen} from '../screens/home/HomeScreen';
import {MenuScreen} from '../screens/menu/MenuScreen';
import {OrdersScreen} from '../screens/orders/OrdersScreen';
import {ROUTES} from './routes';
import {TabBar} from './TabBar';

const Tabs = createBottomTabNavigator();

function renderTabBar({state, navigation}) {
  return <TabBar state={state} navigation={navigation} />;
}

export function TabNavigator() {
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      <Tabs.Screen name={ROUTES.home} component={HomeScreen} />
      <Tabs.Screen name={ROUTES.catalog} component={CatalogScreen} />
      <Tabs.Screen name={ROUTES.customers} component={CustomersScreen} />
      <Tabs.Screen name={ROUTES.orders} component={OrdersScreen} />
      <Tabs.Screen name={ROUTES.menu} component={MenuScreen} />
    </Tabs.Navigator>
  );
}
