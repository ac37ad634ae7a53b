import { useEffect, useState, type ReactElement } from 'react';

import { App } from '../../App';
import type { PlatformComponents } from '../../src/features/platform/PlatformComponents';
import type { PreviewParameters } from '../previewParameters';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { BrowserRefreshControl } from './BrowserRefreshControl';
import { createSimulator, type Simulator } from './createSimulator';
import { BrowserMapCanvas } from './map/BrowserMapCanvas';

const FIX_INTERVAL_MS = 3000;

const COMPONENTS: PlatformComponents = {
  DateTimePicker: BrowserDateTimePicker,
  MapCanvas: BrowserMapCanvas,
  RefreshControl: BrowserRefreshControl,
};

declare global {
  interface Window {
    /** How the control panel and the browser tests reach the fakes of a running app. */
    simulator?: Simulator;
  }
}

/** The real app, running on fakes and browser stand-ins. */
export function BrowserApp({ parameters }: { parameters: PreviewParameters }): ReactElement | null {
  const [simulator, setSimulator] = useState<Simulator | null>(null);

  useEffect(() => {
    document.documentElement.dataset.insets = parameters.insets;
    void createSimulator(parameters).then(setSimulator);
  }, [parameters]);

  useEffect(() => {
    if (!simulator) return;
    window.simulator = simulator;
    const timer = setInterval(simulator.fakes.location.emitFix, FIX_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [simulator]);

  return simulator && <App services={simulator.services} stores={simulator.stores} components={COMPONENTS} />;
}
