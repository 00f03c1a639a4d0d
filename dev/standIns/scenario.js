/**
 * Returns the query parameter that selects a stand-in's behavior, or null. It is
 * read at each call, so history.replaceState changes it without a reload.
 */
export function getScenario(parameterName) {
  return new URLSearchParams(location.search).get(parameterName);
}
