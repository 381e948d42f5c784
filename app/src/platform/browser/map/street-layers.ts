import type {
  ExpressionSpecification as Expression,
  LayerSpecification,
  LineLayerSpecification,
  SymbolLayerSpecification,
} from 'maplibre-gl';
import type { Palette } from '../../../ui/palette.ts';

type Colours = Palette['map'];
type Selection = Pick<LineLayerSpecification, 'source' | 'source-layer' | 'filter'>;

const WIDTHS = {
  water: byZoom(0.8, 6),
  path: byZoom(0.1, 4),
  street: byZoom(0.4, 20),
  main: byZoom(1.2, 30),
};

/** Draws a saved city's streets and the tiles' streets alike. */
export function streetLayers(
  prefix: string,
  colours: Colours,
  selections: Record<keyof typeof WIDTHS | 'names', Selection>,
): LayerSpecification[] {
  const line = (kind: keyof typeof WIDTHS, colour: string, minzoom: number) =>
    ({
      id: `${prefix}-${kind}`,
      type: 'line',
      ...selections[kind],
      minzoom,
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: { 'line-color': colour, 'line-width': WIDTHS[kind] },
    }) satisfies LineLayerSpecification;
  const casing = (kind: keyof typeof WIDTHS, minzoom: number): LineLayerSpecification => ({
    ...line(kind, colours.casing, minzoom),
    id: `${prefix}-${kind}-casing`,
    paint: { 'line-color': colours.casing, 'line-gap-width': WIDTHS[kind], 'line-width': 0.8 },
  });

  return [
    line('water', colours.water, 8),
    line('path', colours.street, 14),
    casing('street', 13),
    casing('main', 9),
    line('street', colours.street, 11),
    line('main', colours.street, 5),
    nameLayer(`${prefix}-names`, colours, {
      ...selections.names,
      minzoom: 13,
      layout: { 'symbol-placement': 'line', 'text-size': byZoom(11, 14), 'text-padding': 6 },
    }),
  ];
}

export function nameLayer(
  id: string,
  colours: Colours,
  { layout, ...selection }: Omit<SymbolLayerSpecification, 'id' | 'type'>,
): SymbolLayerSpecification {
  return {
    id,
    type: 'symbol',
    ...selection,
    layout: { 'text-field': ['get', 'name'], 'text-font': ['system-ui'], ...layout },
    paint: { 'text-color': colours.label, 'text-halo-color': colours.land, 'text-halo-width': 1.2 },
  };
}

export function isOneOf(property: string, values: string[]): Expression {
  return ['in', ['get', property], ['literal', values]];
}

/** A size that grows from a view of a whole city to one of a single block. */
export function byZoom(city: number, block: number): Expression {
  return ['interpolate', ['exponential', 1.5], ['zoom'], 10, city, 18, block];
}
