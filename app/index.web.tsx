import { registerRootComponent } from 'expo';
import { App } from './src/App.tsx';
import { keepOfflineCopy } from './src/platform/browser/offline-copy.ts';
import { browserServices } from './src/platform/browser/services.ts';

// Some private windows refuse it, and the app then works online only.
keepOfflineCopy().catch(console.warn);

const services = browserServices();
// Nearest needs the opening hours' parser, which can load while SQLite starts.
import('@changing-table/core/hours/judge').catch(console.warn);

registerRootComponent(() => <App services={services} />);
