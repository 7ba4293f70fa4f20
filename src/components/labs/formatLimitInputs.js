/** The reference range of `labResult` as form text. A missing limit or result gives empty text. */
export function formatLimitInputs(labResult, { formatNumber }) {
  const formatLimit = (limit = null) => (limit === null ? '' : formatNumber(limit));
  return { refLow: formatLimit(labResult?.refLow), refHigh: formatLimit(labResult?.refHigh) };
}
