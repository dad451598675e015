import AsyncStorage from '@react-native-async-storage/async-storage';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { create } from 'zustand';

const ROW = 'sabo-dev/connected';

/** Whether the stand-ins answer. */
export const useConnected = create<boolean>(() => true);

export const remembered: Promise<void> = AsyncStorage.getItem(ROW).then((saved) =>
  useConnected.setState(saved !== 'false'),
);

export function setConnected(isConnected: boolean): void {
  useConnected.setState(isConnected);
  void AsyncStorage.setItem(ROW, String(isConnected));
}

// Only a change counts, so that a machine which never had a network still gets answers.
void getNetworkStateAsync().then((atStart) => {
  let wasConnected = atStart.isConnected;
  addNetworkStateListener(({ isConnected }) => {
    if (isConnected !== wasConnected) setConnected(isConnected === true);
    wasConnected = isConnected;
  });
});
