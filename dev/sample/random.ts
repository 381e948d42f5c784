import { randomLcg, randomNormal } from 'd3-random';

export type Weighted<Value> = readonly (readonly [weight: number, value: Value])[];
export type Random = ReturnType<typeof createRandom>;

/** The same seed gives the same draws on every machine. */
export function createRandom(seed: number) {
  const next = randomLcg(seed);
  const between = (low: number, high: number) => low + next() * (high - low);
  const whole = (low: number, high: number) => Math.floor(between(low, high + 1));

  function pick<Value>(values: readonly Value[]): Value {
    return values[whole(0, values.length - 1)] as Value;
  }

  function weighted<Value>(choices: Weighted<Value>): Value {
    let left = next() * choices.reduce((sum, [weight]) => sum + weight, 0);
    for (const [weight, value] of choices) {
      left -= weight;
      if (left <= 0) return value;
    }
    throw new Error('There is nothing to choose from.');
  }

  const chance = (share: number) => next() < share;
  return { between, whole, pick, weighted, chance, normal: randomNormal.source(next)() };
}
