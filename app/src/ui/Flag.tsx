import { Drawing } from './Drawing.tsx';
import { flagArt } from './pin-art.ts';
import { useTheme } from './theme.ts';

export function Flag() {
  return <Drawing {...flagArt(useTheme())} />;
}
