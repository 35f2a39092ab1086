import {useEffect, useState} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {AppProviders} from './AppProviders';
import {RootStore} from './models/RootStore';
import {RootNavigator} from './navigation/RootNavigator';
import {RecoveryScreen} from './screens/auth/RecoveryScreen';

/** `services` holds the device adapters; see index.js. */
export function App({services}) {
  const [rootStore] = useState(() => new RootStore(services));

  useEffect(() => {
    rootStore.start();
    return () => rootStore.dispose();
  }, [rootStore]);

  return (
    <AppProviders rootStore={rootStore}>
      <ErrorBoundary FallbackComponent={RecoveryScreen}>
        <RootNavigator />
      </ErrorBoundary>
    </AppProviders>
  );
}
