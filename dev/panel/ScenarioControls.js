import { useState } from 'react';
import { SCENARIOS } from '../scenarios';

export function ScenarioControls({ onLaunch }) {
  const [isPro, setIsPro] = useState(false);
  return (
    <section>
      <h2>Scenario</h2>
      {Object.keys(SCENARIOS).map((scenarioName) => (
        <button key={scenarioName} onClick={() => onLaunch({ scenarioName, isPro })}>
          {scenarioName}
        </button>
      ))}
      <label>
        <input type="checkbox" checked={isPro} onChange={() => setIsPro(!isPro)} /> with Pro
      </label>
      <button onClick={() => onLaunch({})}>Relaunch, keeping the data</button>
    </section>
  );
}
