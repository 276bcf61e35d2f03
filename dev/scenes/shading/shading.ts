/** The colour of each fine detail that a scene adds to a drawing of the car. */
export const DETAIL_COLORS = {
  sidewallRings: '#3A3D43',
  brakeDiscs: '#4B4F57',
  spokeSlots: '#30343B',
  hubCaps: '#3D4450',
  mirrorGlass: '#8FA8BF',
  mirrorBases: '#1A1C21',
  headlightLamps: '#FFFFFF',
  rearLightLamps: '#FF8A7A',
  grilleBar: '#C9D0D9',
  intakeSlats: '#41454D',
  plateCharacters: '#8B9099',
};

export interface Ground {
  /** Where the far edge of the car park is. */
  horizonY: number;
  shadow: string;
  bayLines: string;
}

/** What turns a flat drawing into a lit picture. Paths are in the drawing's coordinates. */
export interface Shading {
  /** Absent for a view inside the car. */
  ground?: Ground;
  /** Nested areas, each darker than the one before. */
  shadows: string[];
  /** Nested areas, each lighter than the one before. */
  highlights: string[];
  /** Where the paint and the glass reflect the sky. */
  reflections?: string;
  details?: Partial<Record<keyof typeof DETAIL_COLORS, string>>;
}
