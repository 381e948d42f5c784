import type { Edit } from '@changing-table/core/edits/edit';
import type { OsmElement } from '@changing-table/core/osm';
import app from '../../../package.json';
import type { OsmServices } from './reader.ts';
import { OsmError } from './refusal.ts';
import { bearer, request } from './request.ts';
import { userOf } from './user.ts';
import { changesetXml, elementXml, type Written } from './xml.ts';

const CREATED_BY = `Changing Table Map ${app.version}`;

export type Writer = ReturnType<typeof createWriter>;

/** The editing API's writes, as the owner of the token. */
export function createWriter(services: OsmServices, token: string) {
  const headers = { ...bearer(token), 'Content-Type': 'application/xml; charset=utf-8' };

  async function send<Reply>(
    method: string,
    path: string,
    read: (body: string) => Reply,
    body = '',
  ) {
    const url = `${services.config.osmApiUrl}/api/0.6/${path}`;
    try {
      return await request(services.network, url, read, { method, headers, body });
    } catch (error) {
      if (!(error instanceof OsmError) || error.refusal !== 'forbidden') throw error;
      throw new OsmError(await userOf(services, token).whyForbidden());
    }
  }

  function openChangeset(comment: string): Promise<number> {
    const tags = { comment, created_by: CREATED_BY, source: 'survey' };
    return send('PUT', 'changeset/create', asNumber, changesetXml(tags));
  }

  function closeChangeset(id: number): Promise<void> {
    return send('PUT', `changeset/${id}/close`, () => undefined);
  }

  async function write(
    action: Edit['action'],
    element: OsmElement,
    changeset: number,
  ): Promise<Written> {
    const { type, id } = element;
    const body = elementXml(element, changeset);
    if (action === 'create') {
      return { id: await send('PUT', `${type}/create`, asNumber, body), version: 1 };
    }
    const method = action === 'delete' ? 'DELETE' : 'PUT';
    return { id, version: await send(method, `${type}/${id}`, asNumber, body) };
  }

  return { openChangeset, closeChangeset, write };
}

function asNumber(body: string): number {
  if (!/^[1-9]\d{0,14}\s*$/.test(body)) throw new SyntaxError('This is not an id or a version.');
  return Number(body);
}
