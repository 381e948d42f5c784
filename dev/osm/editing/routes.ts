import { osmTypeSchema } from '@changing-table/core/osm';
import type { FastifyError, FastifyInstance, FastifyRequest } from 'fastify';
import type { Faults } from '../faults.ts';
import { timestampOf, type History } from '../history.ts';
import type { Accounts } from '../sign-in/accounts.ts';
import { toOsmChange } from '../xml.ts';
import { readBody } from './body.ts';
import type { Changesets } from './changesets.ts';
import { editorOf, serveUsers } from './users.ts';
import { createWrites } from './writes.ts';

interface Parts {
  history: History;
  faults: Faults;
  accounts: Accounts;
  changesets: Changesets;
}

type WithId = FastifyRequest<{ Params: { id: string } }>;

const ID = ':id(^\\d+)';
const idOf = ({ params }: WithId) => Number(params.id);

/** The half of the editing API that knows about users: a plugin, to go under `/api/0.6`. */
export async function editingApi(api: FastifyInstance, parts: Parts) {
  const { history, faults, accounts, changesets } = parts;
  const writes = createWrites(history, changesets);
  const editor = (request: FastifyRequest) => editorOf(request, accounts);

  api.addContentTypeParser(
    ['application/xml', 'text/xml'],
    { parseAs: 'string' },
    (_, body, done) => done(null, body),
  );
  api.setErrorHandler<FastifyError>(({ statusCode = 500, message }, _, reply) =>
    reply.code(statusCode).send(message),
  );
  serveUsers(api, accounts);

  api.put('/changeset/create', (request) =>
    String(changesets.open(editor(request), readBody('changeset', request.body).tag)),
  );

  api.put(`/changeset/${ID}/close`, (request: WithId) => {
    changesets.writable(idOf(request), editor(request)).closesAt = history.now();
    return '';
  });

  api.get(`/changeset/${ID}.json`, (request: WithId) => {
    const changeset = changesets.find(idOf(request));
    const { id, user, tags, written, closesAt } = changeset;
    const open = changesets.isOpen(changeset);
    const facts = { id, open, tags, uid: user.id, user: user.name, changes_count: written.length };
    return { changeset: open ? facts : { ...facts, closed_at: timestampOf(closesAt) } };
  });

  // Unlike the rest, this is read from the copy that can lag.
  api.get(`/changeset/${ID}/download`, (request: WithId, reply) => {
    const { written } = changesets.find(idOf(request));
    const copy = history.view(faults.lagMs.api);
    const copied = written.filter(({ timestamp }) => timestamp <= copy.timestamp);
    return reply.type('application/xml').send(toOsmChange(copied));
  });

  for (const type of osmTypeSchema.options) {
    const sent = (request: FastifyRequest) => {
      const user = editor(request);
      return [readBody(type, request.body), user] as const;
    };
    api.put(`/${type}/create`, (request) => String(writes.create(type, ...sent(request))));
    api.put(`/${type}/${ID}`, (request: WithId) =>
      String(writes.update(type, idOf(request), ...sent(request))),
    );
    api.delete(`/${type}/${ID}`, (request: WithId) =>
      String(writes.remove(type, idOf(request), ...sent(request))),
    );
  }
}
