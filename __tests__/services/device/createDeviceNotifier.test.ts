import * as Notifications from 'expo-notifications';
import { readdirSync } from 'node:fs';

import { createFakeLifecycle } from '../../../dev/fakes/createFakeLifecycle';
import { createDeviceNotifier } from '../../../src/services/device/createDeviceNotifier';
import { flushPromises } from './nativeFixtures';

jest.mock('expo-notifications', () => ({
  AndroidAudioUsage: { ALARM: 4 },
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(async () => 'native-id'),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const nativeNotifications = jest.mocked(Notifications);
const FUTURE_MS = Date.parse('2100-01-01T00:00:00Z');
const CHANNEL_NAMES = {
  hold: 'Hold',
  warning: '10 s',
  recovery: 'Breathe',
  done: 'Done',
  trip: 'Trip',
  zone: 'Zone',
};

function createNotifier() {
  return createDeviceNotifier(createFakeLifecycle());
}

function buildNotification(identifier: string, channel: string) {
  return { request: { identifier, content: { data: { channel } } } } as unknown as Notifications.Notification;
}

function buildPermission(granted: boolean, canAskAgain: boolean) {
  return { granted, canAskAgain } as Notifications.NotificationPermissionsStatus;
}

async function registerChannels() {
  await createNotifier().registerChannels(CHANNEL_NAMES);
  return Object.fromEntries(nativeNotifications.setNotificationChannelAsync.mock.calls);
}

beforeEach(() => jest.clearAllMocks());

it('schedules a cue with its sound on the content and its channel on the trigger', async () => {
  expect(await createNotifier().schedule(FUTURE_MS, 'Hold', { channel: 'hold' })).toBe('native-id');
  expect(nativeNotifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    content: {
      title: 'Hold',
      data: { channel: 'hold' },
      sound: 'cue_hold.wav',
      interruptionLevel: 'timeSensitive',
      vibrate: [0, 700],
    },
    trigger: { type: 'date', date: FUTURE_MS, channelId: 'timer-hold-v1' },
  });
});

it('rejects a time in the past', async () => {
  await expect(createNotifier().schedule(1000, 'Hold')).rejects.toThrow('atMs=1000');
});

it('presents a zone alert at once on the zone channel', async () => {
  await createNotifier().present('Inside wreck reserve', { channel: 'zone', body: 'Zenobia wreck' });
  expect(nativeNotifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    content: expect.objectContaining({ title: 'Inside wreck reserve', body: 'Zenobia wreck', sound: true }),
    trigger: { channelId: 'zone-v1' },
  });
});

it('gives each bundled sound its own channel', async () => {
  const soundFiles = Object.values(await registerChannels()).flatMap(({ sound }) => sound ?? []);
  expect(soundFiles.sort()).toEqual(readdirSync('assets/sounds'));
});

it('leaves the zone channel with the default sound', async () => {
  const { 'zone-v1': zoneChannel } = await registerChannels();
  expect(zoneChannel).toMatchObject({ name: 'Zone', importance: 6, enableVibrate: true });
  expect(zoneChannel).not.toHaveProperty('sound');
});

it.each([
  ['warning', false],
  ['trip', true],
])('handles the %s channel in the foreground with isShown=%s', async (channel, isShown) => {
  createNotifier();
  const [handler] = nativeNotifications.setNotificationHandler.mock.calls[0];
  expect(await handler?.handleNotification(buildNotification('1', channel))).toEqual({
    shouldShowBanner: isShown,
    shouldShowList: isShown,
    shouldPlaySound: isShown,
    shouldSetBadge: false,
  });
});

it('dismisses delivered timer cues on resume and keeps other alerts', async () => {
  const lifecycle = createFakeLifecycle();
  createDeviceNotifier(lifecycle);
  nativeNotifications.getPresentedNotificationsAsync.mockResolvedValue([
    buildNotification('cue-id', 'recovery'),
    buildNotification('zone-id', 'zone'),
  ]);
  lifecycle.setForeground(true);
  await flushPromises();
  expect(nativeNotifications.dismissNotificationAsync.mock.calls).toEqual([['cue-id']]);
});

it('lists the channel of a notification scheduled by an earlier process', async () => {
  nativeNotifications.getAllScheduledNotificationsAsync.mockResolvedValue([
    buildNotification('7', 'done').request,
  ]);
  expect(await createNotifier().listPending()).toEqual([{ id: '7', channel: 'done' }]);
});

it('prompts for permission while the system allows it', async () => {
  nativeNotifications.getPermissionsAsync.mockResolvedValue(buildPermission(false, true));
  nativeNotifications.requestPermissionsAsync.mockResolvedValue(buildPermission(true, true));
  expect(await createNotifier().requestPermission()).toBe(true);
});

it('does not prompt after a final refusal', async () => {
  nativeNotifications.getPermissionsAsync.mockResolvedValue(buildPermission(false, false));
  expect(await createNotifier().requestPermission()).toBe(false);
  expect(nativeNotifications.requestPermissionsAsync).not.toHaveBeenCalled();
});
