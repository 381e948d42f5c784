import { createFocusTrap } from 'focus-trap';
import type { Services } from '../../services.ts';
import { listen } from './listen.ts';

export const holdFocus: Services['holdFocus'] = (view, onEscape) => {
  // In the browser a view is its element.
  const element = view as HTMLElement;
  element.tabIndex = -1;
  element.style.outline = 'none';

  const trap = createFocusTrap(element, {
    initialFocus: () => !element.contains(document.activeElement) && element,
    fallbackFocus: element,
    delayInitialFocus: false,
    // A sheet takes focus while it is still sliding in from beyond the edge.
    preventScroll: true,
    // The backdrop, and a toast's Undo, lie outside.
    allowOutsideClick: true,
    escapeDeactivates: false,
  }).activate();

  // A React Native Modal lies outside the app's root, and holds focus by itself.
  function yieldToModal({ target }: FocusEvent) {
    if (!(target instanceof Element)) return;
    if (target.closest('#root')) trap.unpause();
    else trap.pause();
  }

  // A Modal closes as Escape is let go, so acting earlier would close one that this press opened.
  let pressed: string | undefined;
  function escapeOnRelease(event: KeyboardEvent) {
    if (event.key !== 'Escape' || pressed !== 'Escape') return;
    pressed = undefined;
    event.stopPropagation();
    onEscape();
  }

  const stops = [
    listen(window, 'focusin', yieldToModal, { capture: true }),
    listen<KeyboardEvent>(element, 'keydown', ({ key }) => (pressed = key)),
    listen(element, 'keyup', escapeOnRelease),
    () => trap.deactivate(),
  ];
  return () => stops.forEach((stop) => stop());
};
