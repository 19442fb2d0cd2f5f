import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

// An unknown connection counts as offline.
const isUsable = (state: NetworkState): boolean => state.isConnected === true && state.isInternetReachable === true;

export function isOnline(): Promise<boolean> {
  return getNetworkStateAsync().then(isUsable, () => false);
}

/** Reports the connection now and at each change. Returns its own removal. */
export function watchConnection(listener: (isOnline: boolean) => void): () => void {
  let isFirstAnswerWanted = true;
  const subscription = addNetworkStateListener((state) => {
    isFirstAnswerWanted = false;
    listener(isUsable(state));
  });
  void isOnline().then((online) => isFirstAnswerWanted && listener(online));
  return () => {
    isFirstAnswerWanted = false;
    subscription.remove();
  };
}
