import type { Point } from '@changing-table/core/geo';
import type { ComponentType, ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../app/src/App.tsx';
import type { Services } from '../../app/src/services.ts';
import type { MapViewProps, Viewport } from '../../app/src/ui/map-view.ts';
import { createPretendLocation } from './pretend-location.ts';
import { SampleStrip } from './SampleStrip.tsx';

/** The app with a pretend location, under a strip that says it shows a sample. */
export function withSample(real: Services, extra?: ReactNode): ComponentType {
  const home: Point = JSON.parse(process.env.EXPO_PUBLIC_SAMPLE_HOME ?? 'null');
  const pretend = createPretendLocation(home, real.secrets);
  let mapCentre = home;
  const noteCentre = ({ lat, lon }: Viewport) => (mapCentre = { lat, lon });

  const MapView = (props: MapViewProps) => (
    <real.MapView
      {...props}
      onViewportChange={(viewport) => {
        noteCentre(viewport);
        props.onViewportChange(viewport);
      }}
    />
  );
  const services = { ...real, location: pretend.locator, MapView };

  return function SampleApp() {
    return (
      <SafeAreaProvider>
        <SampleStrip pretend={pretend} mapCentre={() => mapCentre} extra={extra} />
        <App services={services} />
      </SafeAreaProvider>
    );
  };
}
