import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

export function watchConnection(onChange: (isOnline: boolean) => void): () => void {
  const report = ({ isConnected }: NetworkState): void => onChange(isConnected !== false);
  // Android's listener stays silent when the app starts with no network.
  void getNetworkStateAsync().then(report);
  const subscription = addNetworkStateListener(report);
  return () => subscription.remove();
}
