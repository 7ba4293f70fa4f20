import { scaleLinear } from 'd3-scale';
import { getCalendarDate } from '../../../src/domain/dates';

const SPARKLINE = { width: 130, height: 78, inset: 5 };

function Sparkline({ tsh: { values, bandLow, bandHigh } }) {
  const { width, height, inset } = SPARKLINE;
  const plottedValues = bandLow === null ? values : [...values, bandLow, bandHigh];
  const valueRange = [Math.min(...plottedValues), Math.max(...plottedValues)];
  const scaleX = scaleLinear([0, values.length - 1], [inset, width - inset]);
  const scaleY = scaleLinear(valueRange, [height - inset, inset]);
  return (
    <svg aria-hidden viewBox={`0 0 ${width} ${height}`}>
      {bandLow !== null && (
        <rect
          y={scaleY(bandHigh)}
          width={width}
          height={scaleY(bandLow) - scaleY(bandHigh)}
          rx={4}
        />
      )}
      <polyline points={values.map((value, index) => [scaleX(index), scaleY(value)]).join(' ')} />
      <circle cx={scaleX(values.length - 1)} cy={scaleY(values.at(-1))} r={inset} />
    </svg>
  );
}

function DosePage({ dose, labels, onMark }) {
  const isMarked = dose.status === 'marked';
  return (
    <figure className="watch" aria-label="Watch dose">
      <button className="watch-dose" disabled={isMarked} onClick={onMark}>
        <strong>{isMarked ? labels.taken : labels.markTaken}</strong>
        {isMarked ? dose.timeText : `${dose.amountText} µg`}
      </button>
    </figure>
  );
}

function TshPage({ tsh }) {
  return (
    <figure className="watch watch-tsh" aria-label="Watch TSH">
      <b>{tsh.titleText}</b>
      <span>
        <strong>{tsh.valueText}</strong> {tsh.positionText ?? tsh.bandText}
      </span>
      {tsh.values.length > 0 && <Sparkline tsh={tsh} />}
    </figure>
  );
}

function SymptomPage({ snapshot: { symptoms, symptomDate }, now, onToggleSymptom }) {
  const isCurrent = symptomDate === getCalendarDate(now);
  return (
    <figure className="watch watch-symptoms" aria-label="Watch symptoms">
      {symptoms.map(({ code, label, isLogged }) => {
        const isSelected = isCurrent && isLogged;
        return (
          <button
            key={code}
            aria-pressed={isSelected}
            onClick={() => onToggleSymptom(code, !isSelected)}
          >
            {label}
          </button>
        );
      })}
    </figure>
  );
}

export function WatchPreview({ snapshot, view, now, onMark, onToggleSymptom }) {
  if (view.message) return <figure className="watch">{view.message}</figure>;
  return (
    <>
      <DosePage dose={view.dose} labels={snapshot.labels} onMark={onMark} />
      <TshPage tsh={view.tsh} />
      <SymptomPage snapshot={snapshot} now={now} onToggleSymptom={onToggleSymptom} />
    </>
  );
}
