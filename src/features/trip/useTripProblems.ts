import { useStore } from 'zustand';

import { useStores } from '../../hooks/useStores';

export type TripProblem = 'no_location' | 'watch_failed' | 'notifications_denied' | 'reminders_failed';

/** Everything that keeps a running trip from warning the diver. */
export function useTripProblems(): TripProblem[] {
  const { location, trip } = useStores();
  const access = useStore(location, (state) => state.access);
  const watchStatus = useStore(trip, (state) => state.watchStatus);
  const reminderStatus = useStore(trip, (state) => state.reminderStatus);

  const problems: TripProblem[] = [];
  if (access !== null && access !== 'precise') problems.push('no_location');
  else if (watchStatus === 'failed') problems.push('watch_failed');
  if (reminderStatus === 'denied') problems.push('notifications_denied');
  if (reminderStatus === 'failed') problems.push('reminders_failed');
  return problems;
}
