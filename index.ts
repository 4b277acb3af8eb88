import { registerRootComponent } from 'expo';
import { App } from './App';
import { provideServices } from './src/services';
import { phoneFeedback } from './src/services/feedback/phone';
import { phoneScanning } from './src/services/scanning/phone';
import { phoneStorage } from './src/services/storage/phone';

provideServices({ ...phoneStorage(), ...phoneFeedback(), ...phoneScanning() });
registerRootComponent(App);
