import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useRef, type ComponentRef } from 'react';
import { View, type ViewProps } from 'react-native';
import { useFeatures } from './features.ts';

/** Takes focus while its route is open and then gives it back. Escape goes back. */
export function FocusHolder(props: ViewProps) {
  const { holdFocus } = useFeatures().services;
  const navigation = useNavigation();
  const view = useRef<ComponentRef<typeof View>>(null);

  // In step with the screen, or a quick second Escape would go to a sheet that has closed.
  useLayoutEffect(
    () => (view.current ? holdFocus(view.current, () => navigation.goBack()) : undefined),
    [holdFocus, navigation],
  );

  return <View ref={view} onAccessibilityEscape={() => navigation.goBack()} {...props} />;
}
