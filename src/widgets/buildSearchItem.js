import { getSource } from '../content/getSource';

function buildDescription({ typicalLow, typicalHigh, unit, sourceId }, { t, formatRange }) {
  const source = getSource(sourceId);
  if (!source) return '';
  const rangeText = t('labs.typicalRange', { range: formatRange(typicalLow, typicalHigh), unit });
  return `${rangeText} · ${source.publisher}`;
}

/** The system search item of one entry of content/labInfo.json. */
export function buildSearchItem(labInfo, formatter) {
  const { test, keywords } = labInfo;
  const shortName = formatter.t(`labs.names.${test}`);
  const fullName = formatter.t(`labs.fullNames.${test}`);
  return {
    id: test,
    title: fullName.includes(shortName) ? fullName : `${shortName} · ${fullName}`,
    description: buildDescription(labInfo, formatter),
    keywords,
  };
}
