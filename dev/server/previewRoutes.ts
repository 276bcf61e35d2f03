import { readFile } from 'node:fs/promises';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { z } from 'zod';

import type { FontName } from '../../src/platform/fonts';
import { FONT_FILES, nodeFontLoader } from '../node/nodeFontLoader';
import { listSamplePhotos } from '../node/samplePhotos';
import { SAMPLE_SET_NAMES } from '../shared/previewProtocol';
import { getSampleArchive } from './sampleArchives';

type Middleware = (request: IncomingMessage, response: ServerResponse, next: () => void) => void;

const fontNameSchema = z.enum(Object.keys(FONT_FILES) as FontName[]);

async function readSamplePhoto(index: string): Promise<Uint8Array> {
  const path = (await listSamplePhotos())[Number(index)];
  if (!path) {
    throw new Error(`No sample photo has index ${index}`);
  }
  return readFile(path);
}

/** Each entry answers `/preview/<key>/<parameter>`. */
const ROUTES = new Map<string, (parameter: string) => Promise<Uint8Array | string>>([
  ['fonts', async (name) => nodeFontLoader.loadFont(fontNameSchema.parse(name))],
  ['samples', async (name) => getSampleArchive(z.enum(SAMPLE_SET_NAMES).parse(name))],
  ['photo-count', async () => String((await listSamplePhotos()).length)],
  ['photos', readSamplePhoto],
]);

/** Serves what the browser's stand-ins need from the disk, and passes other requests to Metro. */
export function addPreviewRoutes(metroMiddleware: Middleware): Middleware {
  // Built ahead, so that the first load is quick. A request repeats a failed build and reports it.
  getSampleArchive('standard').catch(() => {});
  return (request, response, next) => {
    const [, prefix, key = '', parameter = ''] = (request.url ?? '').split('/');
    const route = prefix === 'preview' && ROUTES.get(key);
    if (!route) {
      metroMiddleware(request, response, next);
      return;
    }
    route(parameter).then(
      (body) => response.writeHead(200, { 'Content-Type': 'application/octet-stream' }).end(body),
      (error) => response.writeHead(500, { 'Content-Type': 'text/plain' }).end(String(error)),
    );
  };
}
