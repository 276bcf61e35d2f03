import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { checkPhotoQuality } from '../../src/services/quality/checkPhotoQuality';
import { createTestServices } from '../support/createTestServices';
import { darken, defocus, degradePhoto, shake } from '../support/degradePhoto';
import { createRental, takePhoto } from '../support/factories';

if (!process.env.CORPUS_DIRECTORY) {
  throw new Error('CORPUS_DIRECTORY must name the directory that holds cars/');
}

const carDirectory = join(process.env.CORPUS_DIRECTORY, 'cars');
const fileNames = readdirSync(carDirectory).filter((fileName) => fileName.endsWith('.jpg'));

/** Saves each car photo, after `preparePhoto`, and returns its quality issue. */
async function findIssues(preparePhoto) {
  const services = await createTestServices();
  const rentalId = await createRental(services);
  const issues = [];
  for (const fileName of fileNames) {
    const path = await preparePhoto(join(carDirectory, fileName));
    const photo = await takePhoto(services, { rentalId, path });
    issues.push(await checkPhotoQuality(services.context, photo));
  }
  return issues;
}

test('warns on at most one of the real photos', async () => {
  const issues = await findIssues((path) => path);

  expect(issues.length).toBeGreaterThan(0);
  expect(issues.filter(Boolean).length).toBeLessThanOrEqual(1);
});

// None of these strengths was used to choose the thresholds.
test.each([
  ['a Gaussian blur of sigma 6', 'blurred', defocus(6)],
  ['a Gaussian blur of sigma 15', 'blurred', defocus(15)],
  ['a Gaussian blur of sigma 30', 'blurred', defocus(30)],
  ['a vertical shake of 25 pixels', 'blurred', shake(25, 90)],
  ['a slanted shake of 35 pixels', 'blurred', shake(35, 55)],
  ['30% of their brightness', 'dark', darken(0.3)],
  ['18% of their brightness', 'dark', darken(0.18)],
  ['5% of their brightness', 'dark', darken(0.05)],
])('warns on nine in ten copies with %s', async (_name, expectedIssue, degradation) => {
  const issues = await findIssues((path) => degradePhoto(path, degradation));

  const warningCount = issues.filter((issue) => issue === expectedIssue).length;
  expect(warningCount / issues.length).toBeGreaterThanOrEqual(0.9);
});
