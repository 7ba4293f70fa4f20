/** Reads `?scenario=` and `&pro=1`, and drops them from the URL so that a reload keeps the data. */
export function consumeScenarioRequest() {
  const url = new URL(window.location.href);
  const request = {
    scenarioName: url.searchParams.get('scenario'),
    isPro: url.searchParams.get('pro') === '1',
  };
  url.searchParams.delete('scenario');
  url.searchParams.delete('pro');
  window.history.replaceState(null, '', url);
  return request;
}
