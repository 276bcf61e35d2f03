export type ExportStep = 'originals' | 'map' | 'report' | 'archive';

/** The export's steps in order, each with a fraction from 0 to 1. Steps can run at the same time. */
export type ExportProgress = { step: ExportStep; fraction: number }[];

export interface ProgressTracker {
  update(step: ExportStep, fraction: number): void;
}

/** Limits how often a step reports, however many photos it handles. */
const INCREMENT_COUNT = 20;

export function createProgressTracker(
  steps: ExportStep[],
  onProgress?: (progress: ExportProgress) => void,
): ProgressTracker {
  const fractions = new Map(steps.map((step) => [step, 0]));
  const notify = () => onProgress?.([...fractions].map(([step, fraction]) => ({ step, fraction })));
  notify();
  return {
    update(step, fraction) {
      const roundedFraction = Math.floor(fraction * INCREMENT_COUNT) / INCREMENT_COUNT;
      if (roundedFraction !== fractions.get(step)) {
        fractions.set(step, roundedFraction);
        notify();
      }
    },
  };
}
