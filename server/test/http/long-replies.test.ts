import { Readable } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { MOST_AT_ONCE, openInTurn } from '../../src/http/long-replies.ts';

test('only a few long replies are open at once, and one that is read or dropped makes room', async () => {
  const opened: Readable[] = [];
  const open = () => opened[opened.push(Readable.from(['tables'])) - 1];
  const replies = Array.from({ length: MOST_AT_ONCE + 2 }, () => openInTurn(open));
  await nextTurn();
  expect(opened).toHaveLength(MOST_AT_ONCE);

  opened[0].resume();
  await replies[MOST_AT_ONCE];
  expect(opened).toHaveLength(MOST_AT_ONCE + 1);

  opened[1].destroy();
  await nextTurn();
  expect(opened).toHaveLength(MOST_AT_ONCE + 2);
});
