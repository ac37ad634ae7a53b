import * as Location from 'expo-location';

import { createDeviceLocation } from '../../../src/services/device/createDeviceLocation';
import { buildNativeLocation, flushPromises } from './nativeFixtures';

jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location').Accuracy,
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const nativeLocation = jest.mocked(Location);
const removeWatch = jest.fn();

function buildPermission(fields: object) {
  return { granted: true, canAskAgain: true, ...fields } as Location.LocationPermissionResponse;
}

function startWatch() {
  const onFix = jest.fn();
  const onError = jest.fn();
  const unsubscribe = createDeviceLocation().watchFixes(onFix, onError);
  const [options, emitLocation, emitError] = nativeLocation.watchPositionAsync.mock.calls[0];
  return { onFix, onError, unsubscribe, options, emitLocation, emitError };
}

beforeEach(() => {
  jest.clearAllMocks();
  nativeLocation.hasServicesEnabledAsync.mockResolvedValue(true);
  nativeLocation.watchPositionAsync.mockResolvedValue({ remove: removeWatch });
});

describe('access', () => {
  it.each([
    ['undetermined', { granted: false }],
    ['denied', { granted: false, canAskAgain: false }],
    ['approximate', { android: { accuracy: 'coarse' } }],
    ['approximate', { ios: { accuracy: 'reduced' } }],
    ['precise', { android: { accuracy: 'fine' } }],
    ['precise', { ios: { accuracy: 'full' } }],
  ])('is %s for the permission %j', async (expectedAccess, fields) => {
    nativeLocation.getForegroundPermissionsAsync.mockResolvedValue(buildPermission(fields));
    expect(await createDeviceLocation().getAccess()).toBe(expectedAccess);
  });

  it('is services_off when permission is granted but location is switched off', async () => {
    nativeLocation.requestForegroundPermissionsAsync.mockResolvedValue(buildPermission({}));
    nativeLocation.hasServicesEnabledAsync.mockResolvedValue(false);
    expect(await createDeviceLocation().requestAccess()).toBe('services_off');
  });
});

describe('getLastKnownFix', () => {
  it.each([null, 0, -1])('treats an accuracy of %s as unknown', async (accuracy) => {
    nativeLocation.getLastKnownPositionAsync.mockResolvedValue(buildNativeLocation({ accuracy }));
    expect(await createDeviceLocation().getLastKnownFix()).toMatchObject({ accuracyM: null });
  });

  it('resolves to null when the native call rejects', async () => {
    nativeLocation.getLastKnownPositionAsync.mockRejectedValue(new Error('Not authorized'));
    expect(await createDeviceLocation().getLastKnownFix()).toBeNull();
  });
});

describe('watchFixes', () => {
  it('requests high accuracy with no distance filter and no settings dialog', () => {
    expect(startWatch().options).toMatchObject({
      accuracy: Location.Accuracy.High,
      distanceInterval: 0,
      mayShowUserSettingsDialog: false,
    });
  });

  it('delivers fixes stamped in whole milliseconds', () => {
    const { emitLocation, onFix } = startWatch();
    emitLocation(buildNativeLocation({}, 1000.75));
    expect(onFix).toHaveBeenCalledWith({ lat: 34.9, lon: 33.6, accuracyM: 8, timeMs: 1000 });
  });

  it('removes a native watch that starts after the caller has unsubscribed', async () => {
    startWatch().unsubscribe();
    await flushPromises();
    expect(removeWatch).toHaveBeenCalledTimes(1);
  });

  it('reports a watch that fails to start', async () => {
    nativeLocation.watchPositionAsync.mockRejectedValue(new Error('Not authorized'));
    const { onError } = startWatch();
    await flushPromises();
    expect(onError).toHaveBeenCalledTimes(1);
  });

  it('ends the watch after a native error', async () => {
    const { emitError, emitLocation, onError, onFix } = startWatch();
    await flushPromises();
    emitError?.('Core Location failure');
    emitLocation(buildNativeLocation());
    expect(onError).toHaveBeenCalledTimes(1);
    expect(removeWatch).toHaveBeenCalledTimes(1);
    expect(onFix).not.toHaveBeenCalled();
  });
});
