/** Renders the app icons and launch logos of both native projects from the SVG files in assets/. */
import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp, { type Sharp } from 'sharp';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Scuffproof/Images.xcassets';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_SCALES = [2, 3];

const ADAPTIVE_ICON_DP = 108;
const LEGACY_ICON_DP = 48;
const LAUNCH_LOGO_DP = 288;
const IOS_ICON_PX = 1024;
/** A launcher shows the central two thirds of an adaptive icon's layers. */
const VISIBLE_FRACTION = 2 / 3;
const SVG_DPI = 72;

function renderLayer(layer: 'background' | 'foreground', sizePx: number): Sharp {
  const density = Math.ceil((SVG_DPI * sizePx) / ADAPTIVE_ICON_DP);
  return sharp(`assets/icon-${layer}.svg`, { density }).resize(sizePx, sizePx);
}

/** The App Store rejects an icon that has an alpha channel. */
async function renderOpaqueIcon(sizePx: number): Promise<Sharp> {
  const layerSizePx = sizePx / VISIBLE_FRACTION;
  const marginPx = (layerSizePx - sizePx) / 2;
  const foreground = await renderLayer('foreground', layerSizePx).toBuffer();
  const layers = await renderLayer('background', layerSizePx)
    .composite([{ input: foreground }])
    .toBuffer();
  return sharp(layers)
    .extract({ left: marginPx, top: marginPx, width: sizePx, height: sizePx })
    .removeAlpha();
}

async function writePng(image: Sharp, outputPath: string): Promise<void> {
  await mkdir(path.dirname(outputPath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(outputPath);
}

async function renderIcons(): Promise<void> {
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    const mipmapDirectory = `${ANDROID_RESOURCES}/mipmap-${density}`;
    await writePng(
      await renderOpaqueIcon(LEGACY_ICON_DP * scale),
      `${mipmapDirectory}/ic_launcher.png`,
    );
    await writePng(
      renderLayer('foreground', ADAPTIVE_ICON_DP * scale),
      `${mipmapDirectory}/ic_launcher_foreground.png`,
    );
    await writePng(
      renderLayer('foreground', LAUNCH_LOGO_DP * scale),
      `${ANDROID_RESOURCES}/drawable-${density}/launch_logo.png`,
    );
  }
  for (const scale of IOS_SCALES) {
    await writePng(
      renderLayer('foreground', LAUNCH_LOGO_DP * scale),
      `${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
    );
  }
  await writePng(
    await renderOpaqueIcon(IOS_ICON_PX),
    `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
  );
}

void renderIcons();
