import { createPortal } from 'react-dom';

import type { Fold } from '../../src/platform/views';
import type { Display } from '../shared/displays';

const MIN_CUTOUT_INSET = 40;

function getHingeStyle({ posture, start, size }: Fold) {
  return posture === 'book' ? { left: start, width: size } : { top: start, height: size };
}

/** Draws what a phone draws over the app, so that content under a bar or a hinge is visible as such. */
export function SystemBars({ display: { insets, fold } }: { display: Display }) {
  return createPortal(
    <div className="system-bars" aria-hidden>
      {insets.top > 0 && (
        <div className="status-bar" style={{ height: insets.top }}>
          <svg width="54" height="12" viewBox="0 0 54 12" fill="currentColor">
            <path d="M0 8h3v4H0zM5 6h3v6H5zM10 3h3v9h-3zM15 0h3v12h-3zM52 4h1.5v4H52z" />
            <rect
              x="27.5"
              y="0.5"
              width="23"
              height="11"
              rx="3.5"
              fill="none"
              stroke="currentColor"
            />
            <rect x="29.5" y="2.5" width="16" height="7" rx="1.5" />
          </svg>
        </div>
      )}
      {insets.top >= MIN_CUTOUT_INSET && <div className="cutout cutout-top" />}
      {insets.left >= MIN_CUTOUT_INSET && <div className="cutout cutout-left" />}
      {insets.bottom > 0 && <div className="home-bar" />}
      {fold && <div className={`hinge hinge-${fold.posture}`} style={getHingeStyle(fold)} />}
    </div>,
    document.body,
  );
}
