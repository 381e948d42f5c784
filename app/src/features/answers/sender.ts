import type { Reader } from '../osm/reader.ts';
import { OsmError } from '../osm/refusal.ts';
import type { Writer } from '../osm/writer.ts';
import type { Written } from '../osm/xml.ts';
import type { Answer } from './answer.ts';
import type { Answers, Ledger } from './ledger.ts';
import { prepare } from './prepare.ts';
import { afterNoWrite, afterWrite, amended, byId } from './queue.ts';
import { reversalOf, type Stamp } from './undo.ts';

export interface SenderParts {
  ledger: Ledger;
  reader: Reader;
  stamp: Stamp;
  /** How long a write that was under way when its changeset closed may take to land. */
  graceMs: number;
}

/**
 * Takes an answer one step on. OpenStreetMap cannot tell a repeated write from a new one, so each
 * write gets a changeset of its own, stored beforehand, which is later asked whether it arrived.
 */
export function createSender(
  { ledger, reader, stamp, graceMs }: SenderParts,
  writer: Writer | null,
) {
  async function attempt(answer: Answer, answers: Answers): Promise<void> {
    if (!writer) throw new OsmError('unauthorised');
    const { id } = answer;
    const plan = await prepare(answer, answers, reader);
    if ('progress' in plan) {
      await ledger.change((all) => amended(all, id, plan));
      return;
    }

    const { element, edit, known } = plan;
    const changesetId = await writer.openChangeset(answer.comment);
    const progress = { state: 'sending', changesetId } as const;
    const stored = await ledger.change((all) => amended(all, id, { progress, edit, known }));
    const wasDiscarded = !byId(stored, id);
    if (wasDiscarded) return writer.closeChangeset(changesetId);

    try {
      const written = await writer.write(edit.action, element, changesetId);
      await ledger.change((all) => afterWrite(all, id, written));
    } catch (error) {
      // Even a refusal proves nothing: it can be the reply to the network's own second try.
      if (!(await settle(id, changesetId, true))) throw error;
    }
  }

  /** Closes the changeset, so that no late write gets in, and records whether it holds one. */
  async function settle(id: string, changesetId: number, inDoubt: boolean): Promise<boolean> {
    const refusal = await writer?.closeChangeset(changesetId).catch((error: unknown) => error);
    if (inDoubt) await new Promise((resolve) => setTimeout(resolve, graceMs));
    const { count, closedAt } = await reader.changeset(changesetId);
    if (!closedAt) throw refusal ?? new OsmError('busy');
    if (inDoubt && count === 0) {
      await ledger.change((all) => afterNoWrite(all, id));
      return false;
    }

    const mustLook = inDoubt || count > 1;
    const written = mustLook ? await reader.writtenIn(changesetId) : [];
    if (mustLook && written.length < count) throw new OsmError('busy');
    await ledger.change((all) => {
      const sent = written[0] ? afterWrite(all, id, written[0]) : all;
      const closed = amended(sent, id, { progress: { state: 'sent', changesetId, closedAt } });
      return [...closed, ...removalsOfTwins(byId(closed, id), written)];
    });
    return true;
  }

  /** Browsers and phones repeat a request unasked when its connection drops, a create included. */
  function removalsOfTwins(answer: Answer | undefined, written: Written[]): Answer[] {
    if (!answer?.known) return [];
    const { target, known } = answer;
    return written
      .filter(({ id }) => id !== target.osmId)
      .map(({ id: osmId }) => ({
        ...reversalOf(answer, stamp),
        comment: 'Remove a duplicate made by a repeated request',
        target: { ...target, osmId },
        known: { ...known, osmId },
      }));
  }

  return async function step(answer: Answer, answers: Answers): Promise<void> {
    const { id, progress } = answer;
    if (!('changesetId' in progress)) return attempt(answer, answers);
    await settle(id, progress.changesetId, progress.state === 'sending');
  };
}
