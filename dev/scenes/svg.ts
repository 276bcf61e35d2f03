import type { Rectangle } from '../../src/domain/vehiclePaths';

type Attributes = Record<string, string | number | undefined>;

/** Covers both orientations of a drawing, with a margin. */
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
  return createElement('path', { d: path, fill, 'fill-opacity': opacity, 'fill-rule': 'evenodd' });
}

export function strokePath(path: string, stroke: string, width: number, opacity?: number): string {
  return createElement('path', {
    d: path,
    fill: 'none',
    stroke,
    'stroke-width': width,
    'stroke-opacity': opacity,
  });
}

export function fillRectangle(rectangle: Rectangle, fill: string): string {
  return createElement('rect', { ...rectangle, fill });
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

const FEATHER_STEP_COUNT = 7;

/**
 * `path` in `color`, fading out over `featherWidth` beyond its edge. Stacked strokes replace
 * a blur filter, which makes a scene about nine times slower to render in sharp.
 */
export function fillSoftPath(
  path: string,
  color: string,
  featherWidth: number,
  opacity?: number,
): string {
  const strokes = Array.from({ length: FEATHER_STEP_COUNT }, (_, index) => {
    const remainingStepCount = FEATHER_STEP_COUNT - index;
    const width = (2 * featherWidth * remainingStepCount) / FEATHER_STEP_COUNT;
    return strokePath(path, color, width, 1 / (remainingStepCount + 1));
  });
  return drawGroup({ opacity }, ...strokes, fillPath(path, color));
}

/** Limits `children` to the union of `paths`. sharp does not unite the shapes of a clip path. */
export function applyMask(id: string, paths: string[], ...children: string[]): string {
  const shapes = paths.map((path) => fillPath(path, '#FFFFFF'));
  return (
    createElement('mask', { id, maskUnits: 'userSpaceOnUse', ...SCENE_BOUNDS }, ...shapes) +
    drawGroup({ mask: `url(#${id})` }, ...children)
  );
}
