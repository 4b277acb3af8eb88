import { registerRootComponent } from 'expo';
import { App } from './App';
import { provideServices } from './src/services';
import { phoneFeedback } from './src/services/feedback/phone';
import { phoneScanning } from './src/services/scanning/phone';
import { phoneStorage } from './src/services/storage/phone';
import { phoneSystem } from './src/services/system/phone';

provideServices({ ...phoneSystem(), ...phoneStorage(), ...phoneFeedback(), ...phoneScanning() });
registerRootComponent(App);
