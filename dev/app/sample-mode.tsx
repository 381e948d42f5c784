import type { Point } from '@changing-table/core/geo';
import type { ComponentType, ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../app/src/App.tsx';
import type { Database, Services } from '../../app/src/services.ts';
import type { MapViewProps, Viewport } from '../../app/src/ui/map-view.ts';
import { createPretendLocation } from './pretend-location.ts';
import { SampleStrip } from './SampleStrip.tsx';

/** The app with a pretend location, under a strip that says it shows a sample. */
export function withSample(real: Services, extra?: ReactNode): ComponentType {
  const home: Point = JSON.parse(process.env.EXPO_PUBLIC_SAMPLE_HOME ?? 'null');
  const pretend = createPretendLocation(home, real.secrets);
  forgetAnswersBefore(process.env.EXPO_PUBLIC_SAMPLE_STARTED ?? '', real.databases.user);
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

/** The stand-in starts afresh each run, so an older answer would be pending for ever. */
function forgetAnswersBefore(time: string, database: Database) {
  // At the first launch there is no such table yet.
  database.query("DELETE FROM answers WHERE json ->> 'createdAt' < ?", [time]).catch(() => {});
}
