import { registerRootComponent } from 'expo';
import { App } from './src/App.tsx';
import { registerBackgroundWork } from './src/platform/phone/background.ts';
import { phoneServices } from './src/platform/phone/services.ts';

const services = phoneServices();

registerBackgroundWork(services);
registerRootComponent(() => <App services={services} />);
