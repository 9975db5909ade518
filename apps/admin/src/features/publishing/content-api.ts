import { hasErrorCode, readData, type Schemas } from '@islamic-all-one/api-client';
import type { PublishedKind } from '@islamic-all-one/content';
import { api } from '../../api/client';
import type { ContentDocument } from './document';

export type ContentItem = Omit<Schemas['ContentItem'], 'updatedAt'> & { updatedAt?: string };

/** The state of an item that the server does not have: a new one, or an unchanged bundled one. */
function createUnchangedItem(kind: PublishedKind, id: string): ContentItem {
  return { kind, id, version: 0, isWithdrawn: false, isImported: false };
}

export async function fetchItem(kind: PublishedKind, id: string): Promise<ContentItem> {
  try {
    return await readData(
      api.GET('/admin/content/{kind}/{id}', { params: { path: { kind, id } } }),
    );
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) return createUnchangedItem(kind, id);
    throw error;
  }
}

/** Returns one item for each of `ids`, in their order. */
export async function fetchItems(kind: PublishedKind, ids: string[]): Promise<ContentItem[]> {
  const { items } = await readData(
    api.GET('/admin/content/{kind}', { params: { path: { kind }, query: { ids } } }),
  );
  return ids.map((id) => items.find((item) => item.id === id) ?? createUnchangedItem(kind, id));
}

export function saveDraft(
  { kind, id, version }: ContentItem,
  document: ContentDocument,
): Promise<ContentItem> {
  return readData(
    api.PUT('/admin/content/{kind}/{id}/draft', {
      params: { path: { kind, id } },
      body: { version, document },
    }),
  );
}

export function changeItem(
  { kind, id, version }: ContentItem,
  action: 'publish' | 'withdraw' | 'discard',
): Promise<ContentItem> {
  return readData(
    api.POST(`/admin/content/{kind}/{id}/${action}`, {
      params: { path: { kind, id } },
      body: { version },
    }),
  );
}
