import { AppState } from 'react-native';
import type { Lifecycle } from '../../services.ts';

/** iOS calls the app "inactive" under a permission question or Control Centre: still in front. */
const isInFront = () => AppState.currentState !== 'background';

export const lifecycle: Lifecycle = {
  isInFront,

  onChange(listener) {
    let inFront = isInFront();
    const subscription = AppState.addEventListener('change', () => {
      if (isInFront() === inFront) return;
      inFront = !inFront;
      listener(inFront);
    });
    return () => subscription.remove();
  },
};
