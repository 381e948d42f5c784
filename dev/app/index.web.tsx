import { registerRootComponent } from 'expo';
import { browserServices } from '../../app/src/platform/browser/services.ts';
import { withSample } from './sample-mode.tsx';

registerRootComponent(withSample(browserServices()));
