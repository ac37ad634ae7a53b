import type { ReactElement } from 'react';

import type { Simulator } from '../browser/createSimulator';
import { FORECAST_SCENARIOS } from '../fakes/forecast/createFakeFetch';
import { LOCATION_ACCESS_STATES, type PreviewQuery } from '../previewParameters';
import { OptionSelect } from './OptionSelect';
import { PositionControls } from './PositionControls';
import { RecordedCalls } from './RecordedCalls';
import {
  captureQuery,
  eraseStorage,
  setForecastScenario,
  setLocationAccess,
  setNotificationPermission,
} from './simulatorActions';
import { TimeControls } from './TimeControls';

interface ControlPanelProps {
  simulator: Simulator;
  onLaunch(query: PreviewQuery): void;
}

export function ControlPanel({ simulator, onLaunch }: ControlPanelProps): ReactElement {
  const { fakes, isForecastLive } = simulator;
  const isForeground = fakes.lifecycle.isForeground();

  function restartApp(): void {
    onLaunch(captureQuery(simulator));
  }

  return (
    <>
      <header>
        <h1>Bounatsa preview</h1>
        <p className="forecast-source" data-live={isForecastLive}>
          {isForecastLive ? 'Live forecast from Open-Meteo' : 'Sample forecast, not real weather'}
        </p>
      </header>
      <TimeControls fakes={fakes} />
      <PositionControls location={fakes.location} />
      <section>
        <h2>Phone</h2>
        <div className="select-grid">
          <OptionSelect
            label="Network"
            options={['online', 'offline']}
            value={fakes.network.isConnected() ? 'online' : 'offline'}
            onChange={(network) => fakes.network.setConnected(network === 'online')}
          />
          {!isForecastLive && (
            <OptionSelect
              label="Next forecast"
              options={FORECAST_SCENARIOS}
              value={fakes.fetch.scenario}
              onChange={(scenario) => setForecastScenario(fakes, scenario)}
            />
          )}
          <OptionSelect
            label="Location access"
            options={LOCATION_ACCESS_STATES}
            value={fakes.location.access}
            onChange={(access) => setLocationAccess(fakes, access)}
          />
          <OptionSelect
            label="Notifications"
            options={['granted', 'denied']}
            value={fakes.notifier.isPermitted ? 'granted' : 'denied'}
            onChange={(permission) => setNotificationPermission(fakes, permission === 'granted')}
          />
        </div>
        <div className="control-row">
          <button onClick={() => fakes.lifecycle.setForeground(!isForeground)}>
            {isForeground ? 'Lock screen' : 'Unlock screen'}
          </button>
          <button onClick={restartApp}>Restart app</button>
          <button className="destructive" onClick={() => void eraseStorage(fakes).then(restartApp)}>
            Erase storage
          </button>
        </div>
      </section>
      <RecordedCalls fakes={fakes} />
    </>
  );
}
