import sharp from 'sharp';

import { drawScene } from '../../../dev/scenes/drawScene';
import { SLOT_KEYS } from '../../../src/domain/slots';

const SCENE = { slotKey: 'exterior_left', stageKind: 'pickup', orientation: 'landscape' };

function renderThumbnail(options) {
  return sharp(Buffer.from(drawScene({ ...SCENE, ...options })), { density: 6 });
}

test.each(SLOT_KEYS)('the scene of %s covers the whole portrait frame', async (slotKey) => {
  const { channels } = await renderThumbnail({ slotKey, orientation: 'portrait' }).stats();

  expect(channels[3].min).toBeGreaterThan(250);
});

test('the car has the requested paint colour', async () => {
  const door = { left: 55, top: 52, width: 1, height: 1 };

  const [red, green, blue] = await renderThumbnail({ paintColor: '#CC0000' })
    .extract(door)
    .raw()
    .toBuffer();

  expect(red).toBeGreaterThan(2 * Math.max(green, blue));
});

test('a plate that holds markup stays text', () => {
  expect(drawScene({ ...SCENE, slotKey: 'extra_number_plate', plate: '<b>' })).not.toContain('<b>');
});
