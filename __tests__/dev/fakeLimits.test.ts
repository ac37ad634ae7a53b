import { createFakeServices } from '../../dev/fakes/createFakeServices';

const MINUTE_MS = 60_000;

it('keeps only the 64 notifications that were scheduled last', async () => {
  const { notifier } = createFakeServices({ nowMs: 0 });
  for (let number = 1; number <= 65; number += 1)
    await notifier.schedule(number * MINUTE_MS, `Cue ${number}`);
  expect(notifier.getPending()).toHaveLength(64);
  expect(notifier.getPending()[0].title).toBe('Cue 2');
});

it('delivers a notification when the clock reaches it, unless it was cancelled', async () => {
  const { clock, notifier } = createFakeServices({ nowMs: 0 });
  await notifier.schedule(MINUTE_MS, 'Delivered');
  await notifier.cancel(await notifier.schedule(MINUTE_MS, 'Cancelled'));
  clock.setNowMs(MINUTE_MS);
  expect(notifier.getDelivered()).toMatchObject([{ title: 'Delivered' }]);
});

it('delivers a fix only to the background task while the screen is locked', async () => {
  const { backgroundLocation, lifecycle, location } = createFakeServices();
  const onWatchFix = jest.fn();
  const onBackgroundFix = jest.fn();
  await backgroundLocation.start({ title: 'Trip', body: 'Checking zones' });
  backgroundLocation.subscribe(onBackgroundFix);
  location.watchFixes(onWatchFix, jest.fn());

  lifecycle.setForeground(false);
  location.emitFix();
  expect(onWatchFix).not.toHaveBeenCalled();
  expect(onBackgroundFix).toHaveBeenCalledTimes(1);
});

it('writes a value above 2 MB but cannot read it back', async () => {
  const { storage } = createFakeServices();
  await storage.setItem('large', 'x'.repeat(2_100_000));
  await expect(storage.getItem('large')).rejects.toThrow('Row too big');
});
