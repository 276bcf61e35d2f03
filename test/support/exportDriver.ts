import { readFile } from 'node:fs/promises';

import { screen, waitFor } from '@testing-library/react-native';

import { readPdf } from './readPdf';
import { renderApp } from './renderApp';

export const WATERMARK = 'Preview – not a complete evidence package';

/** Launches the app and opens the Export screen of the only rental. */
export async function openExport(services) {
  const app = await renderApp(services);
  await app.pressButton(/Compact hatchback/);
  await app.pressButton('Export');
  await screen.findByText('What to send');
  return app;
}

export async function pressControl(app, role, name) {
  await app.user.press(await screen.findByRole(role, { name }));
}

/** Waits until the share sheet has opened `count` times, and returns its latest content. */
export async function waitForShare(app, count = 1) {
  await waitFor(() => expect(app.shareSheet.shares).toHaveLength(count));
  return app.shareSheet.shares[count - 1];
}

export async function readSharedPdf({ files }) {
  return readPdf(await readFile(files.find(({ mimeType }) => mimeType === 'application/pdf').path));
}
