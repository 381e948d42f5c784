import { useTheme } from '../../../ui/theme.ts';

/** Every source that fits our style uses the OpenMapTiles schema, whose licence asks for this. */
export function TileCredit({ tilesUrl }: { tilesUrl: string }) {
  const { map } = useTheme();
  const fromOpenFreeMap = new URL(tilesUrl).hostname.endsWith('.openfreemap.org');
  return (
    <small className="map-credit" style={{ color: map.label, background: map.land }}>
      {fromOpenFreeMap && 'OpenFreeMap '}© OpenMapTiles
    </small>
  );
}
