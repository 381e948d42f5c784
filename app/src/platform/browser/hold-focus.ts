import { createFocusTrap } from 'focus-trap';
import type { HoldFocus } from '../../ui/hold-focus.ts';

export const holdFocus: HoldFocus = (view, onEscape) => {
  // In the browser a view is its element.
  const element = view as unknown as HTMLElement;
  element.tabIndex = -1;
  element.style.outline = 'none';

  const trap = createFocusTrap(element, {
    initialFocus: () => !element.contains(document.activeElement) && element,
    fallbackFocus: element,
    // A sheet takes focus while it is still sliding in from beyond the edge.
    preventScroll: true,
    // The backdrop, and a toast's Undo, lie outside.
    allowOutsideClick: true,
    escapeDeactivates() {
      onEscape();
      return false;
    },
  }).activate();
  return () => void trap.deactivate();
};
