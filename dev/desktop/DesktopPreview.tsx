import './phoneFrame.css';
import './controlPanel.css';

import { useEffect, useRef, useState, type ReactElement } from 'react';

import type { Simulator } from '../browser/createSimulator';
import { formatPreviewQuery, type PreviewQuery } from '../previewParameters';
import { ControlPanel } from './ControlPanel';
import { SystemOverlay } from './SystemOverlay';

/** The fakes record into plain arrays and the clock runs on, so the panel polls them. */
const POLL_INTERVAL_MS = 250;

function getInitialFrameUrl(): string {
  const query = Object.fromEntries(new URLSearchParams(window.location.search));
  return formatPreviewQuery({ insets: 'on', ...query });
}

/** Runs the app in an iframe, which gives it a phone-sized window for its dimensions, sheets and modals. */
export function DesktopPreview(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [launch, setLaunch] = useState(() => ({ url: getInitialFrameUrl(), count: 0 }));
  const [{ simulator }, setSnapshot] = useState<{ simulator?: Simulator }>({});

  function pollSimulator(): void {
    setSnapshot({ simulator: frameRef.current?.contentWindow?.simulator });
  }

  useEffect(() => {
    const timer = setInterval(pollSimulator, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  function launchApp(query: PreviewQuery): void {
    setLaunch(({ count }) => ({ url: formatPreviewQuery({ insets: 'on', ...query }), count: count + 1 }));
  }

  return (
    <div className="desktop-preview">
      <div className="phone-frame">
        <iframe key={launch.count} ref={frameRef} title="Bounatsa" src={launch.url} />
        {simulator && <SystemOverlay fakes={simulator.fakes} />}
      </div>
      <aside className="control-panel" aria-label="Control panel" onChange={pollSimulator}>
        {simulator && <ControlPanel simulator={simulator} onLaunch={launchApp} />}
      </aside>
    </div>
  );
}
