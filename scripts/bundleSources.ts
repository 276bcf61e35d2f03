const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|e2e|scripts)\//;
const ENTRY_SOURCE = '/index.js';

/** `sources` are a source map's paths, which start with `/` at the project root. */
export function assertOnlyReleaseSources(sources: string[]): void {
  // In any other path format the pattern would match nothing, and the check would always pass.
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`The source map does not list ${ENTRY_SOURCE}`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The bundle contains development modules: ${developmentSources.join(', ')}`);
  }
}
