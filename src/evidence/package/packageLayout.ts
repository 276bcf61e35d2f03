// Paths inside a package, relative to the root of the ZIP.

export const REPORT_PATH = 'report.pdf';
export const MANIFEST_JSON_PATH = 'manifest.json';
export const MANIFEST_CSV_PATH = 'manifest.csv';
export const CHECKSUMS_PATH = 'SHA256SUMS';
export const INSTRUCTIONS_PATH = 'VERIFY.txt';
export const ORIGINALS_DIRECTORY = 'originals';
export const TIMESTAMPS_DIRECTORY = 'timestamps';

export function getManifestTextPath(photoSetName: string): string {
  return `${TIMESTAMPS_DIRECTORY}/${photoSetName}.txt`;
}

export function getTokenPath(photoSetName: string): string {
  return `${TIMESTAMPS_DIRECTORY}/${photoSetName}.tsr`;
}
