import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { AppLifecycle } from '../AppLifecycle';
import type { NotificationChannel, Notifier } from '../Notifier';
import { CHANNEL_DEFINITIONS, NOTIFICATION_CHANNELS } from './notificationChannels';

const IOS_PENDING_LIMIT = 64;
/** Android discards further notifications while an app shows 50, or about this many on some phones. */
const ANDROID_DISPLAYED_LIMIT = 25;
const DEFAULT_CHANNEL: NotificationChannel = 'trip';

/** iOS has no channels, so the channel also travels in the content's data. */
function readChannel({ content }: Notifications.NotificationRequest): NotificationChannel {
  return NOTIFICATION_CHANNELS.find((channel) => channel === content.data?.channel) ?? DEFAULT_CHANNEL;
}

function isTimerCue(request: Notifications.NotificationRequest): boolean {
  return CHANNEL_DEFINITIONS[readChannel(request)].isTimerCue;
}

function buildContent(
  channel: NotificationChannel,
  title: string,
  body: string | undefined,
): Notifications.NotificationContentInput {
  const { soundFile, vibrationPatternMs } = CHANNEL_DEFINITIONS[channel];
  return {
    title,
    body,
    data: { channel },
    sound: soundFile ?? true,
    vibrate: vibrationPatternMs,
    interruptionLevel: 'timeSensitive',
  };
}

async function registerChannel(channel: NotificationChannel, name: string): Promise<void> {
  const definition = CHANNEL_DEFINITIONS[channel];
  await Notifications.setNotificationChannelAsync(definition.androidId, {
    name,
    importance: Notifications.AndroidImportance.HIGH,
    // An absent `sound` key selects the default sound, whereas an empty value silences the channel.
    ...(definition.soundFile && { sound: definition.soundFile }),
    // The alarm stream is audible with the ringer muted.
    audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
    enableVibrate: true,
    vibrationPattern: definition.vibrationPatternMs,
    showBadge: false,
  });
}

/** One locked-screen session leaves up to 60 cues in the notification list. */
async function dismissTimerCues(): Promise<void> {
  const presented = await Notifications.getPresentedNotificationsAsync();
  const cueRequests = presented.map(({ request }) => request).filter(isTimerCue);
  await Promise.all(cueRequests.map(({ identifier }) => Notifications.dismissNotificationAsync(identifier)));
}

export function createDeviceNotifier(lifecycle: AppLifecycle): Notifier {
  // The handler runs only in the foreground.
  Notifications.setNotificationHandler({
    async handleNotification({ request }) {
      const isShown = !isTimerCue(request);
      return {
        shouldShowBanner: isShown,
        shouldShowList: isShown,
        shouldPlaySound: isShown,
        shouldSetBadge: false,
      };
    },
  });

  lifecycle.subscribe((isForeground) => {
    if (isForeground)
      dismissTimerCues().catch((error) => console.warn('Dismissing timer cues failed', error));
  });

  return {
    capacity: Platform.OS === 'ios' ? IOS_PENDING_LIMIT : ANDROID_DISPLAYED_LIMIT,
    async requestPermission() {
      const current = await Notifications.getPermissionsAsync();
      if (current.granted || !current.canAskAgain) return current.granted;
      return (await Notifications.requestPermissionsAsync()).granted;
    },
    async registerChannels(channelNames) {
      await Promise.all(
        NOTIFICATION_CHANNELS.map((channel) => registerChannel(channel, channelNames[channel])),
      );
    },
    async schedule(atMs, title, { channel = DEFAULT_CHANNEL, body } = {}) {
      // Android would resolve and then discard the notification.
      if (atMs <= Date.now()) throw new Error(`Notification time has passed: atMs=${atMs}`);
      return Notifications.scheduleNotificationAsync({
        content: buildContent(channel, title, body),
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: atMs,
          channelId: CHANNEL_DEFINITIONS[channel].androidId,
        },
      });
    },
    async present(title, { channel = DEFAULT_CHANNEL, body } = {}) {
      await Notifications.scheduleNotificationAsync({
        content: buildContent(channel, title, body),
        trigger: { channelId: CHANNEL_DEFINITIONS[channel].androidId },
      });
    },
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    async listPending() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => ({ id: request.identifier, channel: readChannel(request) }));
    },
  };
}
