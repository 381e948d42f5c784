import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

interface Props {
  shown: unknown;
  /** What was shown before the guard appeared. */
  first?: unknown;
}

const DOUBLE_TAP_MS = 350;

/**
 * Covers its parent for a moment whenever what it shows changes. The second half of a double tap
 * would otherwise close the sheet that the first half opened, or press whatever lies there now.
 */
export function TapGuard({ shown, first = shown }: Props) {
  const [settled, setSettled] = useState(first);

  useEffect(() => {
    const timer = setTimeout(() => setSettled(shown), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [shown]);

  return settled !== shown && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
