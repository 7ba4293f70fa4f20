import { getCurrentInstant } from '../src/utils/clock';
import { buildSnapshot } from '../src/widgets/buildSnapshot';
import { buildData } from './builders';
import { buildFormatter } from './buildFormatter';

/** The snapshot that the store would publish now; other options are those of `buildData`. */
export function buildWidgetSnapshot({
  status = 'ready',
  languageTag,
  failure,
  ...dataOptions
} = {}) {
  const state = { ...buildData(dataOptions), status, formatter: buildFormatter(languageTag) };
  return { ...buildSnapshot(state, getCurrentInstant()), failure };
}
