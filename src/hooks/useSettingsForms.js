// The forms that onboarding and Settings share. Each calls `onSubmit` with settings fields.
import { GAPS, GAPS_BY_MODE } from '../constants/gaps';
import { useFormatter } from '../context/AppContext';
import { parseGapInput, parseTshHighInput, parseTshLimitInput } from '../domain/settingsInput';
import { hasTshBand } from '../domain/tshBand';
import { useParsedForm } from './useParsedForm';

function mapGaps(gaps, getValue) {
  return Object.fromEntries(gaps.map(({ settingName }) => [settingName, getValue(settingName)]));
}

/** Validates and submits only the gaps of `settings.mode`. */
export function useGapsForm(settings, onSubmit) {
  const visibleGaps = GAPS_BY_MODE[settings.mode];
  return useParsedForm({
    defaultValues: mapGaps(Object.values(GAPS), (name) => String(settings[name])),
    parsers: mapGaps(visibleGaps, () => parseGapInput),
    onSubmit: (values) => onSubmit(mapGaps(visibleGaps, (name) => values[name])),
  });
}

export function useTshBandForm(settings, onSubmit) {
  const { formatNumber } = useFormatter();
  const defaultValues = hasTshBand(settings)
    ? { tshLow: formatNumber(settings.tshLow), tshHigh: formatNumber(settings.tshHigh) }
    : { tshLow: '', tshHigh: '' };
  const parsers = { tshLow: parseTshLimitInput, tshHigh: parseTshHighInput };
  return useParsedForm({ defaultValues, parsers, onSubmit });
}
