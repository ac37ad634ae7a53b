import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import { isSessionRunning } from '../../lib/timer/activeSession';
import { startTimerTicker } from '../../store/timer/timerTicker';

/** Restores the session at launch, and drives it whichever screen is open. */
export function TimerMonitor(): null {
  const services = useServices();
  const { timer } = useStores();
  const isRunning = useStore(timer, (state) => isSessionRunning(state.activeSession));

  useEffect(() => {
    void timer.getState().load();
  }, [timer]);

  useEffect(() => (isRunning ? startTimerTicker(timer, services) : undefined), [isRunning, timer, services]);

  return null;
}
