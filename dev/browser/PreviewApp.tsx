import './preview.css';

import { useEffect, useState } from 'react';

import { App } from '../../src/App';
import type { AppPlatform } from '../../src/platform/AppPlatform';
import { startDevice } from './startDevice';

/** Fast Refresh reruns effects, but the device must start only once. */
let deviceStart: Promise<AppPlatform> | undefined;

export function PreviewApp() {
  const [platform, setPlatform] = useState<AppPlatform>();
  const [progressText, setProgressText] = useState('');
  const [errorText, setErrorText] = useState('');

  useEffect(() => {
    deviceStart ??= startDevice(setProgressText);
    deviceStart.then(setPlatform, (error) => setErrorText(String(error)));
  }, []);

  if (errorText) {
    return (
      <pre id="preview-error" className="launch-status" role="alert">
        {errorText}
      </pre>
    );
  }
  return platform ? <App platform={platform} /> : <p className="launch-status">{progressText}</p>;
}
