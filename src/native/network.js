import NetInfo from '@react-native-community/netinfo';

export function createNetwork(apiBaseUrl) {
  // By default NetInfo polls a Google host on iOS, and trusts the system's own probe on Android.
  NetInfo.configure({ reachabilityUrl: `${apiBaseUrl}/health`, useNativeReachability: false });

  return {
    subscribe(listener) {
      let wasConnected = null;
      return NetInfo.addEventListener(state => {
        // Both fields are null while unknown, and requests should be attempted meanwhile.
        const isConnected = state.isConnected !== false && state.isInternetReachable !== false;
        if (isConnected !== wasConnected) {
          wasConnected = isConnected;
          listener(isConnected);
        }
      });
    },
  };
}
