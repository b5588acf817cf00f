import NetInfo from '@react-native-community/netinfo';

// By default NetInfo probes a Google host for reachability, which this app has no reason to contact.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const networkMonitor = {
  /** An unknown state counts as online, so that a request is tried and reports its own failure. */
  isOnline: async () => (await NetInfo.fetch()).isConnected !== false,
};
