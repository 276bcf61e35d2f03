import { createCirclePath, createRoundedRectanglePath, repeatPathAround } from './vehiclePaths';

function createWheel(x: number) {
  const center = { x, y: 91 };
  const opening = `M${x},84 L${x - 6},75.5 Q${x},73 ${x + 6},75.5 Z`;
  return {
    tyre: createCirclePath(x, center.y, 28),
    rim: createCirclePath(x, center.y, 20),
    openings: `${repeatPathAround(opening, center, 5)} ${createCirclePath(x, center.y, 2.4)}`,
  };
}

/** The car's left side, 420 long and 119 high, with the nose on x = 0 and the roof on y = 0. */
// prettier-ignore
export const SIDE_VIEW = {
  body: 'M3,78 C3,68 6,61 17,56 C42,46 78,41 114,38 C137,23 162,8 193,3 C236,-2 306,0 358,8 L376,11 L372,16 C386,25 400,35 409,43 C413,51 413,60 413,66 C418,70 420,76 419,84 C418,94 413,100 402,101 L368,104 C375,77 359,58 337,58 C315,58 299,77 306,106 L115,106 C122,77 106,58 84,58 C62,58 46,77 53,105 L14,104 C6,103 3,100 3,95 Z',
  wheelWells: 'M53,105 C46,77 62,58 84,58 C106,58 122,77 115,106 Z M306,106 C299,77 315,58 337,58 C359,58 375,77 368,104 Z',
  frontBumper: 'M3,78 C3,73 4,69 6,65 L38,66 L59,70 C52,79 50,91 53,105 L14,104 C6,103 3,100 3,95 Z',
  frontWing: 'M58,52 L62,45 C80,42 96,40 114,38 L130,43 C126,58 125,76 128,93 L117,93 C117,72 103,58 84,58 C74,58 65,62 59,70 L38,66 Z',
  headlight: 'M7,64 C11,59 16,57 24,55 C36,52 48,50 60,50 C52,59 44,64 34,65 Z',
  frontDoor: 'M130,43 L232,40 C230,58 229,76 229,93 L128,93 C125,76 126,58 130,43 Z',
  rearDoor: 'M232,40 L322,36 C324,44 322,52 316,58 C304,68 299,80 297,93 L229,93 C229,76 230,58 232,40 Z',
  sill: 'M117,93 L304,93 Q304,100 306,106 L115,106 Q117,100 117,93 Z',
  rearWing: 'M322,36 C334,35 343,33 350,29 L366,19 C380,27 390,35 396,42 L372,45 L386,58 L384,68 L362,70 C356,62 347,58 337,58 C317,58 304,72 304,93 L297,93 C299,80 304,68 316,58 C322,52 324,44 322,36 Z',
  rearLight: 'M372,45 L408,42 C411,47 412,52 412,57 L386,58 Z',
  rearBumper: 'M362,70 L384,68 L413,66 C418,70 420,76 419,84 C418,94 413,100 402,101 L368,104 C371,91 369,79 362,70 Z',
  windows: 'M134,42 C152,27 172,13 197,9 C208,7.5 220,7 233,7 L228,40 Z M241,7 C262,7 284,8 304,10 L311,36.5 L237,40 Z M309,10.5 C324,13 338,19 348,28 C340,33 330,35.5 316,36 Z',
  handles: `${createRoundedRectanglePath(203, 48, 18, 4.5, 2.2)} ${createRoundedRectanglePath(293, 44, 18, 4.5, 2.2)}`,
  intake: 'M7,82 L28,83 Q32,84 30,88 L26,96 L9,96 Z',
  frontWheel: createWheel(84),
  rearWheel: createWheel(337),
};
