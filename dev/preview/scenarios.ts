/** The `scenario` parameters of the preview's URL. docs/development.md lists the names. */
export type Scenarios = ReadonlySet<string>;

export function readScenarios(): Scenarios {
  return new Set(new URLSearchParams(window.location.search).getAll('scenario'));
}
