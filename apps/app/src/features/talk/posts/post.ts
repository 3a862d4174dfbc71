import { localDay, type Day } from '@team-gantt/core/model/day';
import type { PostFields } from '@team-gantt/core/model/posts';

/** A comment or a chat message, as a list draws it. */
export interface Post extends PostFields {
  id: string;
  authorId: string;
  createdAt: number;
  deleted: boolean;
  state: 'sending' | 'sent' | 'failed';
  /** Why it failed. */
  problem?: string;
}

export interface PostRow {
  post: Post;
  /** Set on the first post of a day. */
  day: Day | null;
  /** Whether it begins a run of one author's posts. */
  leads: boolean;
}

const RUN_MS = 5 * 60_000;

/** A restored copy stands at the time of its original. */
export const timeOf = ({ copiedFrom, createdAt }: Post): number => copiedFrom?.at ?? createdAt;

export function postRows(posts: readonly Post[]): PostRow[] {
  const dayOf = (post: Post) => localDay(new Date(timeOf(post)));
  return posts.map((post, index) => {
    const before = posts[index - 1];
    const day = before && dayOf(before) === dayOf(post) ? null : dayOf(post);
    const continues =
      day === null &&
      before?.authorId === post.authorId &&
      before.copiedFrom?.name === post.copiedFrom?.name &&
      timeOf(post) - timeOf(before) < RUN_MS;
    return { post, day, leads: !continues };
  });
}
