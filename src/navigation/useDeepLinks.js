import {getStateFromPath} from '@react-navigation/native';
import {useEffect} from 'react';
import {showToast} from '../components';
import {useServices} from '../hooks/useStores';
import {i18n} from '../locales/i18n';
import {ROUTES} from './routes';

const URL_PREFIX = 'mascate://';
const PATH_CONFIG = {
  screens: {
    [ROUTES.acceptInvitation]: 'invite',
    [ROUTES.resetPassword]: 'reset-password',
  },
};

function findRoute(url) {
  if (!url?.startsWith(URL_PREFIX)) {
    return undefined;
  }
  return getStateFromPath(url.slice(URL_PREFIX.length), PATH_CONFIG)?.routes[0];
}

/**
 * Opens invitation and password reset links. Their screens exist only while
 * signed out, and the `linking` option would ignore such a link silently.
 */
export function useDeepLinks(navigationRef) {
  const {links} = useServices();

  useEffect(() => {
    function openUrl(url) {
      const route = findRoute(url);
      if (!route) {
        return;
      }
      if (navigationRef.getRootState().routeNames.includes(route.name)) {
        navigationRef.navigate(route.name, route.params);
      } else {
        showToast({message: i18n.t('auth:linkNeedsSignOut'), tone: 'warning'});
      }
    }

    links.getInitialUrl().then(openUrl);
    return links.subscribe(openUrl);
  }, [links, navigationRef]);
}
