import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, type ComponentRef } from 'react';
import { View, type ViewProps } from 'react-native';
import { useFeatures } from './features.ts';

/** Takes focus while its route is open and then gives it back. Escape goes back. */
export function FocusHolder(props: ViewProps) {
  const { holdFocus } = useFeatures().services;
  const navigation = useNavigation();
  const view = useRef<ComponentRef<typeof View>>(null);

  useEffect(
    () => (view.current ? holdFocus(view.current, () => navigation.goBack()) : undefined),
    [holdFocus, navigation],
  );

  return <View ref={view} onAccessibilityEscape={() => navigation.goBack()} {...props} />;
}
