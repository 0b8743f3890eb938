import { addEventListener, configure, refresh } from "@react-native-community/netinfo";

import type { Lifecycle } from "@/services/Services";
import { createStore, type ReadableStore } from "@/utils/createStore";

export function createDeviceConnectivity(
  lifecycle: Lifecycle,
  reportError: (error: unknown) => void,
): ReadableStore<boolean> {
  // By default NetInfo polls a Google host on iOS. This call must precede every other NetInfo call.
  configure({ reachabilityShouldRun: () => false });
  const isConnectedStore = createStore(true);
  addEventListener(({ isConnected }) => isConnectedStore.setState(isConnected !== false));
  // iOS sends no event for a change in the background. `refresh` passes the current state to the listener.
  lifecycle.subscribeToResume(() => void refresh().catch(reportError));
  return isConnectedStore;
}
