import type { StageKind } from '../../src/domain/types';
import { createElement, defineGradient, fillRectangle, SCENE_BOUNDS } from './svg';

export interface Lighting {
  sky: string[];
  cloud: string;
  building: string;
  buildingGlass: string[];
  foliage: [shade: string, lit: string];
  asphalt: string[];
  reflection: string;
  /** Multiplies the whole picture, from the left edge to the right. */
  tint: string[];
}

/** Morning at pickup, and a low evening sun at return. */
export const LIGHTINGS: Record<StageKind, Lighting> = {
  pickup: {
    sky: ['#5FA2E6', '#9CCBF3', '#E6F2FB'],
    cloud: '#FFFFFF',
    building: '#F1F3F6',
    buildingGlass: ['#8DB2D1', '#C3D9EA'],
    foliage: ['#4C7F55', '#7FAE68'],
    asphalt: ['#B9BDC3', '#8D929B', '#70757F'],
    reflection: '#E3F1FF',
    tint: ['#FFFFFF', '#F3F6FB'],
  },
  return: {
    sky: ['#6E7FBE', '#E7AFA8', '#FFE0A6'],
    cloud: '#FFE3C8',
    building: '#EBD9D2',
    buildingGlass: ['#8C86A8', '#FFD596'],
    foliage: ['#455C48', '#8A9455'],
    asphalt: ['#C9B4A6', '#938A8D', '#6F6C79'],
    reflection: '#FFD9AE',
    tint: ['#FFEBCF', '#F0D9D6'],
  },
};

export function drawTint({ tint }: Lighting): string {
  return (
    defineGradient('tint', tint, { x2: 1, y2: 0.3 }) +
    createElement(
      'g',
      { style: 'mix-blend-mode:multiply' },
      fillRectangle(SCENE_BOUNDS, 'url(#tint)'),
    )
  );
}
