import { Appearance } from 'react-native';
import { create } from 'zustand';
import { DARK, LIGHT, type Palette } from './palette.ts';

/** The smallest side of anything that can be tapped. */
export const TARGET = 44;
/** Lists and sheets stay this narrow on a wide window. */
export const READABLE_WIDTH = 560;
export const RADIUS = { control: 14, card: 16, sheet: 24, round: 999 };

// Not `useColorScheme`: it asks the browser at each render, and Chromium then drops the change event.
const useAppearance = create(() => ({ dark: Appearance.getColorScheme() === 'dark' }));
Appearance.addChangeListener(({ colorScheme }) =>
  useAppearance.setState({ dark: colorScheme === 'dark' }),
);

export function useTheme(): Palette {
  return useAppearance(({ dark }) => (dark ? DARK : LIGHT));
}

/** The look of whatever lies over the map. */
export function floating(theme: Palette) {
  return { backgroundColor: theme.surface, boxShadow: `0 1px 6px ${theme.shadow}` };
}
