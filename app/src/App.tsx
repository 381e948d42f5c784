import { StatusBar } from 'expo-status-bar';
import { useCallback, useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { openFeatures } from './features/open-features.ts';
import { FeaturesContext } from './screens/frame/features.ts';
import { useRead } from './screens/frame/use-read.ts';
import { FailureScreen } from './screens/navigator/FailureScreen.tsx';
import { Navigator } from './screens/navigator/Navigator.tsx';
import type { Services } from './services.ts';
import { useTheme } from './ui/theme.ts';
import { Toasts } from './ui/toast.tsx';

export function App({ services }: { services: Services }) {
  const theme = useTheme();
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.background }}>
      <SafeAreaProvider>
        <StatusBar style="auto" />
        <ErrorBoundary FallbackComponent={FailureScreen}>
          <OpenedApp services={services} />
        </ErrorBoundary>
        <Toasts />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function OpenedApp({ services }: { services: Services }) {
  const features = useRead(useCallback(() => openFeatures(services), [services]));
  useEffect(() => features?.start(), [features]);

  if (!features) return null;
  return (
    <FeaturesContext value={features}>
      <Navigator />
    </FeaturesContext>
  );
}
