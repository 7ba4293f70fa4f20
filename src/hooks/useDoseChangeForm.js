import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useAppState, useFormatter, useSettings } from '../context/AppContext';
import { getPrecedingDoseChange, getStartingDose, upsertDoseChange } from '../domain/doseChanges';
import { parseEntryDate, parseNoteInput } from '../domain/entryInput';
import { parseFields } from '../domain/parseFields';
import { parseDoseInput } from '../domain/settingsInput';
import { useCalendarDate } from './useCurrentTime';
import { useParsedForm } from './useParsedForm';

/**
 * The form that edits `doseChange`, or adds a change on `initialDate`.
 * @returns A `useParsedForm` form, plus what its input implies: `precedingChange`,
 *   `isAmountUnchanged`, and `resultingDoseMcg`, which is null while the new dose is invalid.
 */
export function useDoseChangeForm({ doseChange, initialDate, onSubmit }) {
  const { formatNumber, locale } = useFormatter();
  const doseChanges = useAppState((state) => state.doseChanges);
  const data = { doseChanges, settings: useSettings() };
  const today = useCalendarDate();
  const id = doseChange?.id;

  function parsePreviousDose(text, options) {
    const precedingChange = getPrecedingDoseChange(doseChanges, options.inputValues);
    return precedingChange?.toMcg ?? parseDoseInput(text, options);
  }

  const parsers = {
    date: (date) => parseEntryDate(date, { savedDate: doseChange?.date, today }),
    fromMcg: parsePreviousDose,
    toMcg: parseDoseInput,
    note: parseNoteInput,
  };
  const form = useParsedForm({
    defaultValues: {
      id,
      date: doseChange?.date ?? initialDate ?? today,
      fromMcg: formatNumber(getStartingDose(data)),
      toMcg: doseChange ? formatNumber(doseChange.toMcg) : '',
      note: doseChange?.note ?? '',
    },
    parsers,
    onSubmit,
  });

  const inputValues = useWatch({ control: form.control });
  const { parsedValues } = parseFields(inputValues, parsers, locale.decimalSeparator);
  const { fromMcg, toMcg } = parsedValues;
  const nextData = toMcg && upsertDoseChange(data, { id, date: inputValues.date, toMcg });
  const isAmountUnchanged = toMcg !== undefined && toMcg === fromMcg;

  // A different amount resolves the error that asks for a note.
  const { clearErrors } = form;
  useEffect(() => {
    if (!isAmountUnchanged) clearErrors('note');
  }, [clearErrors, isAmountUnchanged]);

  return {
    ...form,
    precedingChange: getPrecedingDoseChange(doseChanges, inputValues),
    isAmountUnchanged,
    resultingDoseMcg: nextData?.settings.currentDoseMcg ?? null,
  };
}
