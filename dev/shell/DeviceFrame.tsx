import { type ReactNode, useLayoutEffect, useRef, useState } from 'react';

import type { Display } from '../shared/displays';

/** Room for the bezel on both sides of the screen, with a margin. */
const FRAME_ALLOWANCE = 56;

/** Draws a bezel around `children`, scaled down if the display does not fit the available area. */
export function DeviceFrame({ display, children }: { display: Display; children: ReactNode }) {
  const { width, height, cornerRadius } = display;
  const areaRef = useRef<HTMLDivElement>(null);
  const [scale, setScale] = useState(1);

  useLayoutEffect(() => {
    const area = areaRef.current;
    if (!area) {
      return undefined;
    }
    const observer = new ResizeObserver(() => {
      const widthScale = area.clientWidth / (width + FRAME_ALLOWANCE);
      const heightScale = area.clientHeight / (height + FRAME_ALLOWANCE);
      setScale(Math.min(1, widthScale, heightScale));
    });
    observer.observe(area);
    return () => observer.disconnect();
  }, [width, height]);

  // Playwright misplaces clicks in an iframe that the `scale` property shrinks.
  const transform = `scale(${scale})`;

  return (
    <div className="device-area" ref={areaRef}>
      <div className="device" style={{ width, height, transform, borderRadius: cornerRadius }}>
        {children}
      </div>
    </div>
  );
}
