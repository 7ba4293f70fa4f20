import { useState } from 'react';
import { useStore } from 'zustand';
import { LAB_TESTS } from '../../src/constants/labs';
import { SYMPTOM_CODES } from '../../src/constants/symptoms';
import { createFakeId } from '../id.fake';
import { buildDoseEvent, buildSymptomEvent } from './surfaces/buildEvents';
import { SurfacePreview } from './surfaces/SurfacePreview';

const TRUNCATED_EVENT_TEXT = '{"type":"dose","source":"wat';

/** One button for each entry of `handlers`, which maps a label to its click handler. */
function ButtonGroup({ title, handlers }) {
  return (
    <div role="group" aria-label={title} className="button-group">
      <span>{title}</span>
      {Object.entries(handlers).map(([label, onClick]) => (
        <button key={label} disabled={!onClick} onClick={onClick}>
          {label}
        </button>
      ))}
    </div>
  );
}

function createHandlers(values, onSelect) {
  return Object.fromEntries(values.map((value) => [value, () => onSelect(value)]));
}

function EventControls({ services: { deviceState, eventQueue, intents, searchIndex, widgets } }) {
  const { widgetSnapshot, queuedEvents } = useStore(deviceState);
  const [symptom, setSymptom] = useState(SYMPTOM_CODES[0]);
  const [lastEvent, setLastEvent] = useState(null);
  if (!widgetSnapshot) return null;

  function sendEvent(event) {
    setLastEvent(event);
    eventQueue.sendEvent(event);
  }

  // On a phone, each use foregrounds the app, which renews the actionId. The frame stays active.
  function openShortcut(shortcutId) {
    const { params } = intents.getShortcut(shortcutId);
    intents.openShortcut({ params: { ...params, actionId: createFakeId() } });
  }

  const handlersByTitle = {
    Dose: createHandlers(['widget', 'lock', 'watch', 'voice'], (source) =>
      sendEvent(buildDoseEvent(source, widgetSnapshot)),
    ),
    Symptom: createHandlers(['watch', 'voice'], (source) =>
      sendEvent(buildSymptomEvent(source, symptom)),
    ),
    'Faulty event': {
      malformed: () => eventQueue.sendEvent(TRUNCATED_EVENT_TEXT),
      'duplicate of the last': lastEvent && (() => sendEvent(lastEvent)),
    },
    'Android widget': {
      tap: () => widgets.sendRequest({ type: 'markDose' }),
      'periodic update': () => widgets.sendRequest({ type: 'refresh' }),
    },
    Shortcut: {
      dose: () => openShortcut('markDoseTaken'),
      symptom: () => openShortcut(`logSymptom:${symptom}`),
      'chip sheet': () => openShortcut('logSymptom'),
      TSH: () => openShortcut('openLabInfo:TSH'),
    },
    Search: createHandlers(LAB_TESTS, searchIndex.openItem),
  };
  return (
    <section>
      <h2>Events from outside the app ({queuedEvents.length} queued)</h2>
      {Object.entries(handlersByTitle).map(([title, handlers]) => (
        <ButtonGroup key={title} title={title} handlers={handlers} />
      ))}
      <label className="button-group">
        <span>Symptom code</span>
        <select value={symptom} onChange={({ target }) => setSymptom(target.value)}>
          {SYMPTOM_CODES.map((code) => (
            <option key={code}>{code}</option>
          ))}
        </select>
      </label>
    </section>
  );
}

export function SurfaceControls({ services }) {
  return (
    <>
      <EventControls services={services} />
      <SurfacePreview services={services} />
    </>
  );
}
