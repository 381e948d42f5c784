import { registerRootComponent } from 'expo';
import { browserServices } from '../../app/src/platform/browser/services.ts';
import { withSample } from './sample-mode.tsx';
import { createWidgetPreview } from './widget-preview.tsx';

const { glance, Preview } = createWidgetPreview();
registerRootComponent(withSample({ ...browserServices(), glance }, <Preview />));
