// The polyfills must be installed before any other module is evaluated.
import './src/native/polyfills';

import { registerRootComponent } from 'expo';

import { App } from './src/App';
import { createNativePlatform } from './src/native/createNativePlatform';

const platform = createNativePlatform();

registerRootComponent(() => <App platform={platform} />);
