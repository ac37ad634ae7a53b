import * as Location from 'expo-location';
import { defineTask, type TaskManagerError } from 'expo-task-manager';

import { createDeviceBackgroundLocation } from '../../../src/services/device/createDeviceBackgroundLocation';
import { buildNativeLocation, flushPromises } from './nativeFixtures';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location').Accuracy,
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
}));

function runTask(data: unknown, error: TaskManagerError | null = null) {
  const [taskName, executeTask] = jest.mocked(defineTask).mock.calls[0];
  return executeTask({ data, error, executionInfo: { eventId: '1', taskName } });
}

beforeEach(() => jest.clearAllMocks());

it('starts the defined task as a foreground service that never pauses', async () => {
  await createDeviceBackgroundLocation().start({ title: 'Trip', body: 'Checking zones' });
  expect(defineTask).toHaveBeenCalledWith('trip-location', expect.any(Function));
  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
    'trip-location',
    expect.objectContaining({
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      foregroundService: {
        notificationTitle: 'Trip',
        notificationBody: 'Checking zones',
        killServiceOnDestroy: true,
      },
    }),
  );
});

it('delivers only the newest fix of a batch', async () => {
  const listener = jest.fn();
  createDeviceBackgroundLocation().subscribe(listener);
  await runTask({ locations: [buildNativeLocation({}, 1000), buildNativeLocation({}, 6000)] });
  expect(listener.mock.calls).toEqual([[{ lat: 34.9, lon: 33.6, accuracyM: 8, timeMs: 6000 }]]);
});

it('completes the task only after the listener has finished', async () => {
  const onListenerEnd = jest.fn();
  createDeviceBackgroundLocation().subscribe(() => flushPromises().then(onListenerEnd));
  await runTask({ locations: [buildNativeLocation()] });
  expect(onListenerEnd).toHaveBeenCalled();
});

it('delivers nothing for a task error', async () => {
  const listener = jest.fn();
  createDeviceBackgroundLocation().subscribe(listener);
  await runTask(null, { code: 1, message: 'Location access was revoked' });
  expect(listener).not.toHaveBeenCalled();
});

it.each([
  [true, 1],
  [false, 0],
])('with isRunning=%s, stop makes %i native calls', async (isRunning, expectedCallCount) => {
  jest.mocked(Location.hasStartedLocationUpdatesAsync).mockResolvedValue(isRunning);
  await createDeviceBackgroundLocation().stop();
  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(expectedCallCount);
});
