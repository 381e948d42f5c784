import { registerRootComponent } from 'expo';
import { registerBackgroundWork } from '../../app/src/platform/phone/background.ts';
import { phoneServices } from '../../app/src/platform/phone/services.ts';
import { withSample } from './sample-mode.tsx';

const services = phoneServices();

registerBackgroundWork(services);
registerRootComponent(withSample(services));
