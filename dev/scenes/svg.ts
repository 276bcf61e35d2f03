import type { Rectangle } from '../../src/domain/vehiclePaths';

type Attributes = Record<string, string | number | undefined>;

/** Covers both orientations of a drawing, with a margin for blurring. */
export const SCENE_BOUNDS: Rectangle = { x: -40, y: -390, width: 1280, height: 1680 };

function escapeXml(text: string): string {
  return text.replace(/[<>&"]/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** `children` are markup. Attributes that are undefined are left out. */
export function createElement(name: string, attributes: Attributes, ...children: string[]): string {
  const attributeText = Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => ` ${key}="${escapeXml(String(value))}"`)
    .join('');
  return `<${name}${attributeText}>${children.join('')}</${name}>`;
}

export function drawGroup(attributes: Attributes, ...children: string[]): string {
  return createElement('g', attributes, ...children);
}

export function fillPath(path: string, fill: string, opacity?: number): string {
  return createElement('path', { d: path, fill, opacity, 'fill-rule': 'evenodd' });
}

export function strokePath(path: string, stroke: string, width: number, opacity?: number): string {
  return createElement('path', { d: path, fill: 'none', stroke, 'stroke-width': width, opacity });
}

export function fillRectangle(rectangle: Rectangle, fill: string, opacity?: number): string {
  return createElement('rect', { ...rectangle, fill, opacity });
}

export function drawText(text: string, attributes: Attributes): string {
  const font = { 'font-family': 'Inter, Helvetica, Arial, sans-serif', 'font-weight': 600 };
  return createElement('text', { ...font, ...attributes }, escapeXml(text));
}

/** A gradient through evenly spaced `colors`, from top to bottom unless `attributes` differ. */
export function defineGradient(id: string, colors: string[], attributes: Attributes = {}): string {
  const stops = colors.map((color, index) =>
    createElement('stop', { offset: index / (colors.length - 1), 'stop-color': color }),
  );
  return createElement('linearGradient', { id, x2: 0, y2: 1, ...attributes }, ...stops);
}

const BLUR_RADII = { slight: 2.5, soft: 9, wide: 26 };

export function defineBlurFilters(): string {
  return Object.entries(BLUR_RADII)
    .map(([id, radius]) =>
      createElement(
        'filter',
        {
          id,
          filterUnits: 'userSpaceOnUse',
          ...SCENE_BOUNDS,
          'color-interpolation-filters': 'sRGB',
        },
        createElement('feGaussianBlur', { stdDeviation: radius }),
      ),
    )
    .join('');
}

export function applyBlur(strength: keyof typeof BLUR_RADII, ...children: string[]): string {
  return drawGroup({ filter: `url(#${strength})` }, ...children);
}

export function applyClip(id: string, paths: string[], ...children: string[]): string {
  const shapes = paths.map((d) => createElement('path', { d, 'clip-rule': 'evenodd' }));
  return (
    createElement('clipPath', { id }, ...shapes) +
    drawGroup({ 'clip-path': `url(#${id})` }, ...children)
  );
}
