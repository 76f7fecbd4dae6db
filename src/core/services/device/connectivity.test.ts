import NetInfo from "@react-native-community/netinfo";

import { createConnectivity } from "./connectivity";

jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);

it("disables NetInfo's reachability polling", () => {
  createConnectivity();

  const [configuration] = NetInfo.configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

it.each([
  { isConnected: true, expected: true },
  { isConnected: false, expected: false },
  { isConnected: null, expected: true },
])("reports isOnline=$expected when isConnected=$isConnected", ({ isConnected, expected }) => {
  const listener = jest.fn();
  createConnectivity().subscribeToStatus(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  emitState({ isConnected, isInternetReachable: false });

  expect(listener.mock.calls).toEqual([[expected]]);
});

it("removes the NetInfo listener on unsubscribe", () => {
  const removeListener = jest.fn();
  NetInfo.addEventListener.mockReturnValueOnce(removeListener);
  const unsubscribe = createConnectivity().subscribeToStatus(jest.fn());

  unsubscribe();

  expect(removeListener).toHaveBeenCalledTimes(1);
});
