import {z} from 'zod';
import {findContent} from '../../content/lookup';
import type {ContentEntry} from '../../content/types';

export const savedItemSchema = z.object({
  /** The id of the content entry. */
  id: z.int(),
  /** Epoch milliseconds. */
  savedAt: z.number(),
});
export type SavedItem = z.infer<typeof savedItemSchema>;

/** Returns the entries newest first, without ids that this release does not bundle. */
export function listSavedEntries(savedItems: SavedItem[]): ContentEntry[] {
  return [...savedItems]
    .sort((first, second) => second.savedAt - first.savedAt)
    .flatMap(({id}) => findContent(id) ?? []);
}
