import { createCanvas, loadImage } from '@napi-rs/canvas';

import { drawScene, type SceneOptions } from '../scenes/drawScene';
import { drawTint, LIGHTINGS } from '../scenes/lighting';

const JPEG_QUALITY = 85;

/** The scene as a JPEG of `width` pixels. Skia draws its blurs about ten times faster than sharp. */
export async function encodeScene(scene: SceneOptions, width: number): Promise<Uint8Array> {
  // Skia's SVG renderer has no `mix-blend-mode`, so the canvas applies the tint.
  const lighting = LIGHTINGS[scene.stageKind];
  const image = await loadImage(Buffer.from(drawScene(scene).replace(drawTint(lighting), '')));
  const height = Math.round((width * image.height) / image.width);
  const canvas = createCanvas(width, height);
  const context = canvas.getContext('2d');
  context.drawImage(image, 0, 0, width, height);

  const gradient = context.createLinearGradient(0, 0, width, 0);
  lighting.tint.forEach((color, index) =>
    gradient.addColorStop(index / (lighting.tint.length - 1), color),
  );
  context.globalCompositeOperation = 'multiply';
  context.fillStyle = gradient;
  context.fillRect(0, 0, width, height);
  return canvas.encode('jpeg', JPEG_QUALITY);
}
