/** Longer than the gap within a double tap, and shorter than any deliberate second press. */
export const DOUBLE_TAP_WINDOW_MS = 350;
