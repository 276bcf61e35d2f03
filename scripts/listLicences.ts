/** Writes the Licences screen's data for the packages in the release bundles. Run `npm run bundle` first. */
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { dependencies } from '../package.json';

const BUNDLE_DIRECTORY = 'build';
const OUTPUT_PATH = 'src/screens/Licences/licences.json';
const PACKAGE_DIRECTORY_PATTERN = /node_modules\/(.*\/node_modules\/)?(@[^/]+\/)?[^/]+/;
const LICENCE_FILE_PATTERN = /^(licen[cs]e|notice|copying)/i;

function listBundledPackageDirectories(): string[] {
  return readdirSync(BUNDLE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.map'))
    .flatMap((name): string[] => readJson(path.join(BUNDLE_DIRECTORY, name)).sources)
    .flatMap((source) => source.match(PACKAGE_DIRECTORY_PATTERN)?.[0] ?? []);
}

function readJson(filePath: string) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

/** Joins hard-wrapped lines, so that paragraphs wrap to the phone's width. */
function unwrapParagraphs(text: string): string {
  return text
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');
}

function readLicence(directory: string): { name: string; licence: string; text: string } {
  const { name, license = 'See text' } = readJson(path.join(directory, 'package.json'));
  const texts = readdirSync(directory, { withFileTypes: true })
    .filter((entry) => entry.isFile() && LICENCE_FILE_PATTERN.test(entry.name))
    .map((entry) => unwrapParagraphs(readFileSync(path.join(directory, entry.name), 'utf8')));
  return { name, licence: license, text: texts.join('\n\n') };
}

const directories = new Set([
  ...Object.keys(dependencies).map((name) => `node_modules/${name}`),
  ...listBundledPackageDirectories(),
]);
const licencesByName = new Map([...directories].map(readLicence).map((item) => [item.name, item]));
const licences = [...licencesByName.values()].sort((a, b) => a.name.localeCompare(b.name, 'en'));
writeFileSync(OUTPUT_PATH, `${JSON.stringify(licences, null, 2)}\n`);
console.log(`Wrote ${licences.length} licences to ${OUTPUT_PATH}`);
