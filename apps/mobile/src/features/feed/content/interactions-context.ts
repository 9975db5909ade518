import { createContext, use } from 'react';
import type { Content } from '../types';

/** The state and the actions that the rows of a `ContentList` share. */
export interface Interactions {
  openOptions(content: Content): void;
  setLike(postId: string, isLiked: boolean): void;
  /** At most one video plays. */
  playingPostId: string | null;
  setPlayingPostId(postId: string | null): void;
}

export const InteractionsContext = createContext<Interactions | null>(null);

export function useInteractions(): Interactions {
  const interactions = use(InteractionsContext);
  if (!interactions) throw new Error('useInteractions requires a ContentList ancestor');
  return interactions;
}
