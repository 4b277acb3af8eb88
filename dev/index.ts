import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { App } from '../App';
import { provideServices } from '../src/services';
import { AppInBrowser } from './browser/AppInBrowser';
import { pressOnLift } from './browser/pressOnLift';
import { devFeedback } from './feedback';
import { devScanning } from './scanning';
import { devStorage } from './storage';
import { devSystem } from './system';
import { exposeWorkbench } from './workbench';

// Safari has no idle callbacks.
globalThis.requestIdleCallback ??= (work) => window.setTimeout(work);
globalThis.cancelIdleCallback ??= (timer) => clearTimeout(timer);

provideServices({ ...devSystem(), ...devStorage(), ...devFeedback(), ...devScanning() });
exposeWorkbench();
if (Platform.OS === 'web') pressOnLift();
registerRootComponent(Platform.OS === 'web' ? AppInBrowser : App);
