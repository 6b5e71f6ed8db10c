import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

export type Network = {
  isOnline: () => Promise<boolean>;
  onChange: (listener: (isOnline: boolean) => void) => () => void;
};

// Either field is missing while the phone doesn't know yet.
function isOnline({ isConnected, isInternetReachable }: NetworkState): boolean {
  return isConnected !== false && isInternetReachable !== false;
}

export const phoneNetwork: Network = {
  isOnline: async () => isOnline(await getNetworkStateAsync()),
  onChange(listener) {
    const subscription = addNetworkStateListener((state) => listener(isOnline(state)));
    return () => subscription.remove();
  },
};
