import NetInfo from '@react-native-community/netinfo';

export function createConnectivity() {
  // The default reachability test polls a third-party host.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {
    subscribe: listener =>
      NetInfo.addEventListener(({type, isConnected, details}) =>
        listener({
          // An unknown state (null) counts as online, so a request decides.
          isOnline: isConnected !== false,
          // A phone's hotspot is Wi-Fi, but metered.
          isWifi: type === 'wifi' && !details.isConnectionExpensive,
        }),
      ),
  };
}
