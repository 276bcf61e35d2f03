import './shell.css';

import { useRef } from 'react';

import { appearance, useObservableState } from '../browser/previewState';
import { DISPLAY_NAMES, DISPLAYS } from '../shared/displays';
import { getAppUrl } from '../shared/previewProtocol';
import { DevelopmentPanel } from './DevelopmentPanel';
import { DeviceFrame } from './DeviceFrame';
import { SegmentedControl } from './SegmentedControl';
import { ShareNotice } from './ShareNotice';

/** The desktop page. The app runs in an iframe, so that its window has the display's size. */
export function Shell() {
  const { display, colorScheme } = useObservableState(appearance);
  const frameRef = useRef<HTMLIFrameElement>(null);
  const getAppWindow = () => frameRef.current?.contentWindow;

  return (
    <div className="shell">
      <DevelopmentPanel
        onLaunch={(options) => getAppWindow()?.location.replace(getAppUrl(options))}
        onApprovePurchases={() => getAppWindow()?.scuffproofPreview?.approvePendingPurchases()}
      />
      <main>
        <div className="toolbar">
          <SegmentedControl
            label="Display"
            options={DISPLAY_NAMES.map((name) => [name, DISPLAYS[name].label])}
            value={display}
            onChange={(name) => appearance.update({ display: name })}
          />
          <SegmentedControl
            label="Theme"
            options={[
              ['light', 'Light'],
              ['dark', 'Dark'],
            ]}
            value={colorScheme}
            onChange={(scheme) => appearance.update({ colorScheme: scheme })}
          />
        </div>
        <DeviceFrame display={DISPLAYS[display]}>
          {/* An iframe's `color-scheme` sets `prefers-color-scheme` inside it. */}
          <iframe ref={frameRef} title="Scuffproof app" src={getAppUrl()} style={{ colorScheme }} />
        </DeviceFrame>
        <ShareNotice />
      </main>
    </div>
  );
}
