import { useRef } from 'react';
import { formatLimitInputs } from '../components/labs/formatLimitInputs';
import { useAppState, useFormatter, useSettings } from '../context/AppContext';
import { parseEntryDate, parseNoteInput } from '../domain/entryInput';
import {
  parseLabValueInput,
  parseRefHighInput,
  parseRefLowInput,
  splitLabValueInput,
} from '../domain/labInput';
import { findLatestResultWithRange, getNextLabTest } from '../domain/labResults';
import { useCalendarDate } from './useCurrentTime';
import { useParsedForm } from './useParsedForm';

/**
 * The form that edits `labResult`, or adds a result of `initialTest` on `initialDate`.
 * @returns A `useParsedForm` form, plus the edits that span several fields.
 */
export function useLabForm({ labResult, initialTest, initialDate, onSubmit }) {
  const formatter = useFormatter();
  const { labUnits } = useSettings();
  const labResults = useAppState((state) => state.labResults);
  const today = useCalendarDate();
  // Range text by `<test>:<unit>`, so that switching away and back restores what was typed.
  const rangeDraftsRef = useRef({});

  function getOfferedLimits(test, unit) {
    return formatLimitInputs(findLatestResultWithRange(labResults, test, unit), formatter);
  }

  function buildNewValues(test, date) {
    const unit = labUnits[test];
    const limits = getOfferedLimits(test, unit);
    return { test, comparator: null, value: '', unit, ...limits, date, note: '' };
  }

  const form = useParsedForm({
    defaultValues: labResult
      ? {
          ...labResult,
          value: formatter.formatNumber(labResult.value),
          ...formatLimitInputs(labResult, formatter),
        }
      : buildNewValues(initialTest, initialDate ?? today),
    parsers: {
      value: parseLabValueInput,
      refLow: parseRefLowInput,
      refHigh: parseRefHighInput,
      date: (date) => parseEntryDate(date, { savedDate: labResult?.date, today }),
      note: parseNoteInput,
    },
    onSubmit,
  });

  function setFieldValues(values) {
    form.clearErrors(Object.keys(values));
    for (const [name, value] of Object.entries(values)) {
      form.setValue(name, value, { shouldDirty: true });
    }
  }

  /** A range belongs to one test and unit, so changing either replaces it. */
  function selectTestAndUnit(test, unit) {
    const { test: previousTest, unit: previousUnit, refLow, refHigh } = form.getValues();
    const rangeDrafts = rangeDraftsRef.current;
    rangeDrafts[`${previousTest}:${previousUnit}`] = { refLow, refHigh };
    const limits = rangeDrafts[`${test}:${unit}`] ?? getOfferedLimits(test, unit);
    setFieldValues({ test, unit, ...limits });
  }

  function selectTest(test) {
    if (test === form.getValues('test')) return;
    selectTestAndUnit(test, test === labResult?.test ? labResult.unit : labUnits[test]);
  }

  function selectUnit(unit) {
    selectTestAndUnit(form.getValues('test'), unit);
  }

  /** A sign or unit in `text` moves to its own field. */
  function setValueText(text) {
    const { numberText, comparator, unit } = splitLabValueInput(text, form.getValues('test'));
    setFieldValues({ value: numberText });
    if (comparator !== undefined) setFieldValues({ comparator });
    if (unit) selectUnit(unit);
  }

  function startNextResult(savedResult) {
    rangeDraftsRef.current = {};
    const values = buildNewValues(getNextLabTest(labResults, savedResult), savedResult.date);
    form.reset(values, { keepFieldsRef: true });
    form.setFocus('value');
  }

  return { ...form, selectTest, selectUnit, setValueText, startNextResult };
}
