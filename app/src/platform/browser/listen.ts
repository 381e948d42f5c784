import type { Stop } from '../../services.ts';

export function listen<Heard extends Event>(
  target: EventTarget,
  types: string | string[],
  listener: (event: Heard) => void,
): Stop {
  const controller = new AbortController();
  for (const type of [types].flat()) {
    target.addEventListener(type, (event) => listener(event as Heard), {
      signal: controller.signal,
    });
  }
  return () => controller.abort();
}
