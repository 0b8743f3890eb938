import { addEventListener, configure } from "@react-native-community/netinfo";

import { createStore, type ReadableStore } from "@/utils/createStore";

export function createDeviceConnectivity(): ReadableStore<boolean> {
  // By default NetInfo polls a Google host on iOS. This call must precede every other NetInfo call.
  configure({ reachabilityShouldRun: () => false });
  const isConnectedStore = createStore(true);
  addEventListener(({ isConnected }) => isConnectedStore.setState(isConnected !== false));
  return isConnectedStore;
}
