import { useStore } from 'zustand';

import { draftWarning, type DraftedCollection } from '@/domain/editor/drafts';

import { useStores } from './useStores';

/** A sentence for the question before this record is deleted, if an unsaved draft uses it. */
export function useDraftWarning(collection: DraftedCollection, id: string): string | undefined {
  return useStore(useStores().draft, ({ drafts }) => draftWarning(drafts, collection, id));
}
