import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {observer} from 'mobx-react-lite';
import {useMemo} from 'react';
import {Screen} from '../components';
import {useStores} from '../hooks/useStores';
import {AccountRemovedScreen} from '../screens/auth/AccountRemovedScreen';
import {FirstSyncScreen} from '../screens/auth/FirstSyncScreen';
import {SignInScreen} from '../screens/auth/SignInScreen';
import {useTheme} from '../theme';
import {ROUTES} from './routes';
import {accountScreens, signedOutAccountScreens} from './stacks/accountScreens';
import {adminScreens} from './stacks/adminScreens';
import {catalogScreens} from './stacks/catalogScreens';
import {customerScreens} from './stacks/customerScreens';
import {menuScreens} from './stacks/menuScreens';
import {mirrorScreens} from './stacks/mirrorScreens';
import {orderScreens} from './stacks/orderScreens';
import {TabNavigator} from './TabNavigator';
import {useDeepLinks} from './useDeepLinks';

const Stack = createNativeStackNavigator();

function selectScreens({session, sync}) {
  if (session.status === 'removed') {
    return [{name: ROUTES.accountRemoved, component: AccountRemovedScreen}];
  }
  if (session.status !== 'signedIn') {
    return [
      {name: ROUTES.signIn, component: SignInScreen},
      ...signedOutAccountScreens,
    ];
  }
  if (!sync.hasCompletedFirstSync) {
    return [{name: ROUTES.firstSync, component: FirstSyncScreen}];
  }
  return [
    {name: ROUTES.tabs, component: TabNavigator},
    ...catalogScreens,
    ...customerScreens,
    ...orderScreens,
    ...mirrorScreens,
    ...menuScreens,
    ...accountScreens,
    ...(session.isManager ? adminScreens : []),
  ];
}

function createNavigationTheme({colors, isDark}) {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: {...baseTheme.colors, background: colors.background},
  };
}

function StackNavigator({screens}) {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const navigationRef = useNavigationContainerRef();
  useDeepLinks(navigationRef);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{enabled: false}}
    >
      <Stack.Navigator screenOptions={{headerShown: false}}>
        {screens.map(screen => (
          <Stack.Screen key={screen.name} {...screen} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

export const RootNavigator = observer(function RootNavigator() {
  const stores = useStores();

  if (stores.session.status === 'starting') {
    return <Screen />;
  }
  return <StackNavigator screens={selectScreens(stores)} />;
});
