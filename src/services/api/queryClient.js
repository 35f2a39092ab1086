import {focusManager, onlineManager, QueryClient} from '@tanstack/react-query';

export function createQueryClient() {
  // Offline, a call fails at once instead of pausing, so screens can say so.
  const failFast = {networkMode: 'always', retry: false};
  return new QueryClient({
    defaultOptions: {
      queries: {...failFast, refetchOnReconnect: true},
      mutations: failFast,
    },
  });
}

/** Lets react-query refetch on reconnect and foreground. Returns a disposer. */
export function connectQueryManagers({connectivity, appState}) {
  const disposers = [
    connectivity.subscribe(({isOnline}) => onlineManager.setOnline(isOnline)),
    appState.subscribe(isForeground => focusManager.setFocused(isForeground)),
  ];
  return () => disposers.forEach(dispose => dispose());
}
