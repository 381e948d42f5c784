import type { Stop } from '../../services.ts';

export function listen<Heard extends Event>(
  target: EventTarget,
  types: string | string[],
  listener: (event: Heard) => void,
  options?: { capture: boolean },
): Stop {
  const controller = new AbortController();
  for (const type of [types].flat()) {
    target.addEventListener(type, (event) => listener(event as Heard), {
      ...options,
      signal: controller.signal,
    });
  }
  return () => controller.abort();
}
