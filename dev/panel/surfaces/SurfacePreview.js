import { useState } from 'react';
import { useStore } from 'zustand';
import { DARK_THEME } from '../../../src/constants/theme';
import { useAppFonts } from '../../../src/hooks/useAppFonts';
import { useCurrentTime } from '../../../src/hooks/useCurrentTime';
import { buildWidgetView } from '../../../src/widgets/buildWidgetView';
import { AndroidWidgetPreview } from './AndroidWidgetPreview';
import { buildDoseEvent, buildSymptomEvent } from './buildEvents';
import { LockScreenPreview } from './LockScreenPreview';
import './surfaces.css';
import { WatchPreview } from './WatchPreview';

// Launchers differ in the dp that they give to 2 × 2 and 4 × 2 cells.
const LAUNCHER_SIZES = {
  regular: { smallWidth: 164, mediumWidth: 344, height: 164 },
  narrow: { smallWidth: 130, mediumWidth: 276, height: 190 },
  short: { smallWidth: 164, mediumWidth: 344, height: 117 },
};

const WATCH_COLORS = {
  '--primary': DARK_THEME.primary,
  '--on-primary': DARK_THEME.onPrimary,
  '--text-muted': DARK_THEME.textMuted,
  '--band': DARK_THEME.band,
  '--hero-gradient': `linear-gradient(to top left, ${DARK_THEME.heroGradient})`,
};

export function SurfacePreview({ services: { deviceState, eventQueue, widgets } }) {
  const { widgetSnapshot, watchSnapshot } = useStore(deviceState);
  const [sizeName, setSizeName] = useState('regular');
  const areFontsReady = useAppFonts();
  const now = useCurrentTime();
  if (!widgetSnapshot || !watchSnapshot || !areFontsReady) return null;

  const view = buildWidgetView(widgetSnapshot, now);
  const { smallWidth, mediumWidth, height } = LAUNCHER_SIZES[sizeName];
  const widgetProps = { view, height, onMark: () => widgets.sendRequest({ type: 'markDose' }) };
  const smallProps = { ...widgetProps, widgetName: 'SmallWidget', width: smallWidth };
  const mediumProps = { ...widgetProps, widgetName: 'MediumWidget', width: mediumWidth };
  return (
    <section>
      <h2>Widgets and watch</h2>
      Launcher size
      {Object.keys(LAUNCHER_SIZES).map((name) => (
        <label key={name}>
          <input
            type="radio"
            name="launcherSize"
            checked={name === sizeName}
            onChange={() => setSizeName(name)}
          />
          {name}
        </label>
      ))}
      <div className="surface-preview" style={WATCH_COLORS}>
        <LockScreenPreview
          view={view}
          labels={widgetSnapshot.labels}
          now={now}
          onMark={() => eventQueue.sendEvent(buildDoseEvent('lock', widgetSnapshot))}
        />
        <AndroidWidgetPreview {...mediumProps} colorScheme="light" />
        <AndroidWidgetPreview {...smallProps} colorScheme="light" />
        <AndroidWidgetPreview {...smallProps} colorScheme="dark" />
        <AndroidWidgetPreview {...mediumProps} colorScheme="dark" />
        <WatchPreview
          snapshot={watchSnapshot}
          view={buildWidgetView(watchSnapshot, now)}
          now={now}
          onMark={() => eventQueue.sendEvent(buildDoseEvent('watch', watchSnapshot))}
          onToggleSymptom={(symptom, isLogged) =>
            eventQueue.sendEvent(buildSymptomEvent('watch', symptom, isLogged))
          }
        />
      </div>
    </section>
  );
}
