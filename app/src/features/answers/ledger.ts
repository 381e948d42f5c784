import type { Database, Services, Statement } from '../../services.ts';
import type { Migrations } from '../storage/migrate.ts';
import type { Answer } from './answer.ts';

export const answersMigrations: Migrations = [
  [
    'CREATE TABLE answers (position INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, json TEXT NOT NULL)',
    'CREATE TABLE answers_revision (revision INTEGER NOT NULL)',
    'INSERT INTO answers_revision VALUES (0)',
  ],
];

const NAME = 'answers';
const SAVE = `INSERT INTO answers (id, json) VALUES (?, ?)
  ON CONFLICT (id) DO UPDATE SET json = excluded.json`;

/** Oldest first. */
export type Answers = readonly Answer[];

export type Ledger = ReturnType<typeof createLedger>;

/** The stored answers. Every change is made to the latest list, whichever tab wrote that. */
export function createLedger(
  database: Database,
  { exclusively, otherTabs }: Pick<Services, 'exclusively' | 'otherTabs'>,
  onChange: (answers: Answers) => void,
) {
  let held: { revision: number; answers: Answers } = { revision: 0, answers: [] };

  function hold(revision: number, answers: Answers): void {
    held = { revision, answers };
    onChange(answers);
  }

  async function catchUp(): Promise<Answers> {
    const [stored] = await database.query<{ revision: number }>('SELECT * FROM answers_revision');
    if (stored && stored.revision !== held.revision) {
      const rows = await database.query<{ json: string }>(
        'SELECT json FROM answers ORDER BY position',
      );
      hold(
        stored.revision,
        rows.map(({ json }) => JSON.parse(json)),
      );
    }
    return held.answers;
  }

  const read = () => exclusively(NAME, catchUp);

  /** Stores the list that `step` makes, all of it or none. New answers belong at its end. */
  function change(step: (answers: Answers) => Answers): Promise<Answers> {
    return exclusively(NAME, async () => {
      const before = await catchUp();
      const after = step(before);
      const [unchanged, kept] = [new Set(before), new Set(after.map(({ id }) => id))];
      await database.transaction([
        ...before
          .filter(({ id }) => !kept.has(id))
          .map(({ id }): Statement => ['DELETE FROM answers WHERE id = ?', [id]]),
        ...after
          .filter((answer) => !unchanged.has(answer))
          .map((answer): Statement => [SAVE, [answer.id, JSON.stringify(answer)]]),
        ['UPDATE answers_revision SET revision = revision + 1'],
      ]);
      hold(held.revision + 1, after);
      otherTabs.tell(NAME);
      return after;
    });
  }

  return { read, change, onOtherTab: (listener: () => void) => otherTabs.listen(NAME, listener) };
}
