// Installs `globalThis.expo`, which icons need in a browser and inline requires would defer.
import 'expo-modules-core';

import { registerRootComponent } from 'expo';

import { hasSimulatedDisplay } from './browser/launchOptions';
import { PreviewApp } from './browser/PreviewApp';
import { Shell } from './shell/Shell';

const isPhoneViewport = window.matchMedia('(max-width: 600px), (max-height: 500px)').matches;

registerRootComponent(hasSimulatedDisplay || isPhoneViewport ? PreviewApp : Shell);
