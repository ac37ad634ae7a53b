import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createLocalizer, type Localizer } from '../../i18n/localizer';
import type { LocationFix } from '../../lib/geo/locationFix';
import { isTripExpired, type Trip } from '../../lib/trip/trip';
import type { Services } from '../../services/Services';
import type { Unsubscribe } from '../../services/Unsubscribe';
import { createDocumentRepository } from '../../storage/documentRepository';
import type { ReadFailure } from '../../storage/storedValue';
import { TRIP_DOCUMENT } from '../../storage/tripDocument';
import type { CoreStores } from '../coreStores';
import { createBackgroundGpsCheck } from './backgroundGpsCheck';
import { cancelNotifications } from './cancelNotifications';
import { replaceTripReminders } from './tripReminders';

export interface TripState {
  trip: Trip | null;
  isLoaded: boolean;
  readFailure: ReadFailure | null;
  watchStatus: 'off' | 'running' | 'failed';
  reminderStatus: 'off' | 'scheduled' | 'denied' | 'failed';
  /** Resumes a stored trip. Without one, it stops whatever an earlier launch left running. */
  load(): Promise<void>;
  /** Rejects, and starts nothing, if the trip cannot be stored. */
  startTrip(trip: Trip): Promise<void>;
  /** Moves the reminder too. Rejects, and changes nothing, if the trip cannot be stored. */
  changeDueBack(dueBackAtMs: number): Promise<void>;
  /** Stops location and reminders even when it rejects because the write failed. */
  endTrip(): Promise<void>;
  /** Asks for notification permission and replaces the reminders. Never rejects. */
  scheduleReminders(): Promise<void>;
  /** Ends an expired trip, or starts or stops the background check to match location access. Never rejects. */
  synchronizeTrip(): Promise<void>;
  startMonitoring(): Unsubscribe;
}

export function createTripStore(
  services: Services,
  { device, location, settings }: CoreStores,
): StoreApi<TripState> {
  const { appInfo, backgroundLocation, clock, lifecycle, notifier, storage } = services;
  const repository = createDocumentRepository(storage, TRIP_DOCUMENT);
  const getLocalizer = (): Localizer =>
    createLocalizer(settings.getState().value, appInfo.getDeviceLanguage());
  const backgroundCheck = createBackgroundGpsCheck(services, getLocalizer);
  // Without it, a slow start could finish after the end and leave location running outside a trip.
  const mutex = new Mutex();

  return createStore<TripState>((set, get) => {
    async function releaseDeviceResources(): Promise<void> {
      await Promise.allSettled([backgroundCheck.stop(), cancelNotifications(notifier, 'trip')]);
    }

    async function clearTrip(): Promise<void> {
      set({ trip: null, watchStatus: 'off', reminderStatus: 'off' });
      await releaseDeviceResources();
      await repository.update(() => null);
    }

    async function expireTrip(): Promise<void> {
      const { t } = getLocalizer();
      const body = t('trip.notifications.endedBody');
      // iOS suspends the app once location stops, so the notification goes first.
      if (!lifecycle.isForeground()) {
        await notifier
          .present(t('trip.notifications.endedTitle'), { channel: 'trip', body })
          .catch(() => null);
      }
      // If the write fails, the stored trip expires again at the next launch.
      await clearTrip().catch(() => null);
    }

    async function synchronizeWatch(trip: Trip): Promise<void> {
      const hasAccess = location.getState().access === 'precise';
      const isRunning = get().watchStatus === 'running';
      if (isRunning && !hasAccess) {
        await backgroundCheck.stop();
        set({ watchStatus: 'off' });
      } else if (!isRunning && hasAccess && lifecycle.isForeground()) {
        await backgroundCheck.start(trip);
        set({ watchStatus: 'running' });
      }
    }

    /** JavaScript timers do not run while the screen is locked, so each fix also checks for the end of the trip. */
    async function handleBackgroundFix(fix: LocationFix): Promise<void> {
      // The system can restart the task in a process that has never shown a screen.
      if (!settings.getState().isLoaded) await settings.getState().load();
      if (!get().isLoaded) await get().load();
      await get().synchronizeTrip();
      await mutex.runExclusive(async () => {
        if (get().trip) await backgroundCheck.checkFix(fix);
        else await releaseDeviceResources();
      });
    }

    return {
      trip: null,
      isLoaded: false,
      readFailure: null,
      watchStatus: 'off',
      reminderStatus: 'off',
      async load() {
        await mutex.runExclusive(async () => {
          const { value: trip, readFailure } = await repository.load();
          set({ trip, readFailure, isLoaded: true });
          if (!trip) await releaseDeviceResources();
        });
        await get().synchronizeTrip();
        if (get().trip) await get().scheduleReminders();
      },
      async startTrip(trip) {
        await mutex.runExclusive(async () => set({ trip: await repository.update(() => trip) }));
        await get().synchronizeTrip();
        await get().scheduleReminders();
      },
      async changeDueBack(dueBackAtMs) {
        await mutex.runExclusive(async () => {
          const { trip } = get();
          if (trip) set({ trip: await repository.update(() => ({ ...trip, dueBackAtMs })) });
        });
        if (get().reminderStatus !== 'denied') await get().scheduleReminders();
      },
      endTrip: () => mutex.runExclusive(clearTrip),
      async scheduleReminders() {
        try {
          const isPermitted = await notifier.requestPermission();
          await mutex.runExclusive(async () => {
            const { trip } = get();
            if (!trip) return;
            set({ reminderStatus: isPermitted ? 'scheduled' : 'denied' });
            if (isPermitted) await replaceTripReminders(notifier, trip, clock.getNowMs(), getLocalizer().t);
          });
        } catch {
          set({ reminderStatus: 'failed' });
        }
      },
      synchronizeTrip: () =>
        mutex.runExclusive(async () => {
          const { trip } = get();
          if (!trip) return;
          if (isTripExpired(trip, clock.getNowMs())) await expireTrip();
          else await synchronizeWatch(trip).catch(() => set({ watchStatus: 'failed' }));
        }),
      startMonitoring() {
        const subscriptions = [
          backgroundLocation.subscribe(handleBackgroundFix),
          device.subscribe(get().synchronizeTrip),
          location.subscribe(({ access }, previous) => {
            if (access !== previous.access) void get().synchronizeTrip();
          }),
        ];
        return () => subscriptions.forEach((unsubscribe) => unsubscribe());
      },
    };
  });
}
