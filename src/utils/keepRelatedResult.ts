/**
 * Selects what a search shows while `query` loads: the previous result, if the user only added or deleted
 * characters at the end. The rows of any other result could be taken for matches.
 */
export function keepRelatedResult<Result extends { query: string }>(
  previousResult: Result | undefined,
  query: string,
): Result | undefined {
  if (!previousResult || query === '') return undefined;
  const isRelated = query.startsWith(previousResult.query) || previousResult.query.startsWith(query);
  return isRelated ? previousResult : undefined;
}
