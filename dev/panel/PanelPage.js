import { useEffect, useState } from 'react';
import { BillingControls } from './BillingControls';
import { HealthControls } from './HealthControls';
import { NotificationControls } from './NotificationControls';
import './panel.css';
import { ScenarioControls } from './ScenarioControls';
import { StorageControls } from './StorageControls';
import { SurfaceControls } from './SurfaceControls';

const MIN_PANEL_WIDTH = 800;
const CONNECT_EVENT = 'devservicesready';

export function shouldShowPanel() {
  const isRequested = new URLSearchParams(window.location.search).get('panel') === '1';
  return window.parent === window && (isRequested || window.innerWidth >= MIN_PANEL_WIDTH);
}

/** Called in the app's frame; passes its services to the parent window. */
export function connectToPanel(services) {
  window.parent.devServices = services;
  window.parent.dispatchEvent(new Event(CONNECT_EVENT));
}

function buildFrameUrl({ scenarioName, isPro }) {
  const query = new URLSearchParams({ frame: '1' });
  if (scenarioName) query.set('scenario', scenarioName);
  if (isPro) query.set('pro', '1');
  return `${window.location.pathname}?${query}`;
}

/** The app in a phone-size frame, which keeps modals inside it, beside the controls of the fakes. */
export function PanelPage({ initialRequest }) {
  const [frame, setFrame] = useState({ request: initialRequest, launchCount: 0 });
  const [services, setServices] = useState(null);

  useEffect(() => {
    const readServices = () => setServices(window.devServices);
    window.addEventListener(CONNECT_EVENT, readServices);
    return () => window.removeEventListener(CONNECT_EVENT, readServices);
  }, []);

  function launchApp(request) {
    setServices(null);
    setFrame({ request, launchCount: frame.launchCount + 1 });
  }

  return (
    <div className="panel-page">
      <iframe key={frame.launchCount} title="Levowing" src={buildFrameUrl(frame.request)} />
      <aside>
        <ScenarioControls onLaunch={launchApp} />
        {services && (
          <>
            <NotificationControls services={services} />
            <SurfaceControls services={services} />
            <BillingControls services={services} />
            <HealthControls services={services} />
            <StorageControls services={services} />
          </>
        )}
      </aside>
    </div>
  );
}
