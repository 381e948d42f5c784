import { Drawing } from './Drawing.tsx';
import { userArt } from './pin-art.ts';
import { useTheme } from './theme.ts';

export function UserDot() {
  return <Drawing {...userArt(useTheme())} />;
}
