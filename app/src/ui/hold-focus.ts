import type { ComponentRef } from 'react';
import type { View } from 'react-native';

/** Moves focus into a view and keeps it there. The result gives focus back to where it was. */
export type HoldFocus = (view: ComponentRef<typeof View>, onEscape: () => void) => () => void;
