import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useStores } from '../hooks/useStores';

/** Keeps the time, network and location access in the stores current. */
export function DeviceMonitor(): null {
  const { device, location } = useStores();
  const isForeground = useStore(device, (state) => state.isForeground);

  useEffect(() => device.getState().startMonitoring(), [device]);

  // The user may have changed the permission in the system settings. This also stops or restarts the watch.
  useEffect(() => {
    void location.getState().refreshAccess();
  }, [isForeground, location]);

  return null;
}
