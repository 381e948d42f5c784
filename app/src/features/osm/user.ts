import { z } from 'zod';
import type { OsmServices } from './reader.ts';
import { OsmError, type Pause } from './refusal.ts';
import { asJson, bearer, request } from './request.ts';

/** The reply can hold the user's home position too, which is dropped here. */
const detailsSchema = z.object({
  user: z.object({
    id: z.int(),
    display_name: z.string(),
    contributor_terms: z.object({ agreed: z.boolean() }),
  }),
});
const blocksSchema = z.object({ user_blocks: z.array(z.unknown()) });
const permissionsSchema = z.object({ permissions: z.array(z.string()) });

/** What OpenStreetMap says about the owner of a token. */
export function userOf({ config, network }: OsmServices, token: string) {
  const get = <Reply>(path: string, schema: z.ZodType<Reply>) =>
    request(network, `${config.osmApiUrl}/api/0.6/${path}.json`, asJson(schema), {
      headers: bearer(token),
    });

  const details = async () => (await get('user/details', detailsSchema)).user;

  /** The text of a 403 comes in the user's language, so its cause has to be asked for. */
  async function whyForbidden(): Promise<Pause> {
    const user = await details().catch((error: unknown) => {
      if (error instanceof OsmError && error.refusal === 'forbidden') return null;
      throw error;
    });
    if (user && !user.contributor_terms.agreed) return 'terms';
    if (!user && (await get('user/blocks/active', blocksSchema)).user_blocks.length > 0) {
      return 'blocked';
    }
    const { permissions } = await get('permissions', permissionsSchema);
    return permissions.includes('allow_write_api') ? 'forbidden' : 'unauthorised';
  }

  return { details, whyForbidden };
}
