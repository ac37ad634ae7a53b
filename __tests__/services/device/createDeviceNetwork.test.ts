import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { createDeviceNetwork } from '../../../src/services/device/createDeviceNetwork';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

it('disables the reachability request', () => {
  createDeviceNetwork();
  const [configuration] = jest.mocked(NetInfo.configure).mock.calls[0];
  expect(configuration.reachabilityShouldRun?.()).toBe(false);
});

it.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected=%s as %s, whatever the reachability', (isConnected, expectedValue) => {
  const listener = jest.fn();
  createDeviceNetwork().subscribe(listener);
  const [emitState] = jest.mocked(NetInfo.addEventListener).mock.calls[0];
  emitState({ isConnected, isInternetReachable: false } as NetInfoState);
  expect(listener).toHaveBeenCalledWith(expectedValue);
});
