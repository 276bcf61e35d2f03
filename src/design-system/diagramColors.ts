import type { MarkOrigin } from '../domain/damageMarks';
import type { DiagramRole } from '../domain/vehicleDiagram';
import { useTheme } from './theme';

export interface DiagramColors {
  fills: Record<DiagramRole, string>;
  outline: string;
  seam: string;
  marks: Record<MarkOrigin, { fill: string; border: string; text: string }>;
}

const lightDiagramColors: DiagramColors = {
  fills: {
    body: '#FFFFFF',
    panel: '#EEF2F8',
    glass: '#C9DCF2',
    glare: 'rgba(255, 255, 255, 0.45)',
    headlight: '#FCF1CF',
    rearLight: '#F3ADA5',
    trim: '#B4BFD1',
    tyre: '#33405A',
    seam: 'none',
  },
  outline: '#55627A',
  seam: '#8E9AB0',
  marks: {
    pickup: { fill: '#E0A02E', border: '#FFFFFF', text: '#112552' },
    return: { fill: '#112552', border: '#FFFFFF', text: '#FFFFFF' },
    addendum: { fill: '#FFFFFF', border: '#112552', text: '#112552' },
  },
};

const darkDiagramColors: DiagramColors = {
  fills: {
    body: '#2E3E61',
    panel: '#3A4C73',
    glass: '#15213A',
    glare: 'rgba(255, 255, 255, 0.08)',
    headlight: '#D9D3BC',
    rearLight: '#C4605A',
    trim: '#1B2740',
    tyre: '#0A101D',
    seam: 'none',
  },
  outline: '#B4C0D8',
  seam: '#7686A8',
  marks: {
    pickup: { fill: '#E0A02E', border: '#0D1424', text: '#112552' },
    return: { fill: '#F2F4F5', border: '#0D1424', text: '#112552' },
    addendum: { fill: '#0D1424', border: '#F2F4F5', text: '#F2F4F5' },
  },
};

/** The illustrated car, which is the same in every theme. */
export const illustrationColors = {
  paintTop: '#4F7FC0',
  paintBottom: '#17336B',
  glass: '#B9D3EE',
  trim: '#111C36',
  tyre: '#232C42',
  metal: '#E6EBF3',
  light: '#FFFFFF',
  rearLight: '#E5584B',
};

export function useDiagramColors(): DiagramColors {
  return useTheme().colorScheme === 'dark' ? darkDiagramColors : lightDiagramColors;
}
