import { FlexWidget, SvgWidget, TextWidget, type HexColor } from 'react-native-android-widget';
import type { Frame } from '../../../features/glance/snapshot.ts';
import type { ColourRole, Palette } from '../../../ui/palette.ts';
import { pinArt } from '../../../ui/pin-art.ts';
import { svgOf } from '../art-svg.ts';

interface Props {
  frame: Frame;
  link: string;
  palette: Palette;
}

const TICK = { kind: 'table', colour: 'green', pending: false, selected: false } as const;

/** The library calls this as a plain function and draws the result, so it can use no hooks. */
export function AndroidWidget({ frame, link, palette }: Props) {
  const colour = (role: ColourRole) => palette[role] as HexColor;
  const doubtful = frame.mark === 'warning';
  const main = colour(doubtful ? 'muted' : 'text');
  const lines = { maxLines: frame.distance ? 1 : 2, truncate: 'END' } as const;

  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: link }}
      accessibilityLabel={frame.spoken}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        justifyContent: 'center',
        paddingHorizontal: 16,
        borderRadius: 24,
        backgroundColor: colour('surface'),
      }}
    >
      {frame.distance && (
        <FlexWidget style={{ flexDirection: 'row', alignItems: 'center' }}>
          {frame.mark === 'tick' && (
            <SvgWidget
              svg={svgOf(pinArt(TICK, palette))}
              style={{ width: 28, height: 28, marginRight: 8 }}
            />
          )}
          <TextWidget
            text={frame.distance}
            style={{ fontSize: 26, fontWeight: '700', color: main }}
          />
        </FlexWidget>
      )}
      <TextWidget
        {...lines}
        text={frame.title}
        style={{ fontSize: 16, fontWeight: '600', color: main }}
      />
      <TextWidget {...lines} text={frame.detail} style={{ fontSize: 13, color: colour('muted') }} />
      <TextWidget
        text={frame.status}
        style={{ fontSize: 12, color: colour(doubtful ? 'warning' : 'muted') }}
      />
    </FlexWidget>
  );
}
