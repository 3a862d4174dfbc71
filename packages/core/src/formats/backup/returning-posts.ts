/** Which comments and messages a restore brings back, and how. */
import type { Attachment, PostFields } from '../../model/posts';
import type { SavedPost } from './contents';
import { derivedId } from './derived-ids';

/** A copy has another id and author, but keeps the text and the time of what it copies. */
const likenessOf = ({ copiedFrom, createdAt, body }: SavedPost) => `${copiedFrom?.at ?? createdAt} ${body}`;

/** The saved posts that are not among the live ones, as themselves or as copies. Each live one stands for one. */
export function missingPosts<Post extends SavedPost>(saved: readonly Post[], live: readonly SavedPost[]): Post[] {
  const [savedIds, liveIds] = [saved, live].map((posts) => new Set(posts.map(({ id }) => id)));
  const spare = new Map<string, number>();
  const count = (post: SavedPost, by: number) => {
    const [likeness, held] = [likenessOf(post), spare.get(likenessOf(post)) ?? 0];
    spare.set(likeness, held + by);
    return held;
  };
  for (const post of live) if (!savedIds?.has(post.id)) count(post, 1);
  return saved.filter((post) => !liveIds?.has(post.id) && count(post, -1) <= 0);
}

/** A file of the backup, and what its post now calls it. */
export interface ReturningFile {
  savedId: string;
  file: Attachment;
}

export interface ReturningPost {
  post: PostFields & { id: string };
  files: ReturningFile[];
}

export interface Rewriting {
  id: string;
  /** The first author's name, if the post is to be marked as a copy. */
  copyOf: string | undefined;
  hasFile: (fileId: string) => boolean;
}

/** The post as the restorer writes it, less the files that the backup lacks. None if nothing is left of it. */
export function rewritten(saved: SavedPost, { id, copyOf, hasFile }: Rewriting): ReturningPost[] {
  // A server binds a file to one post for good.
  const idOf = (file: Attachment) => (id === saved.id ? file.id : derivedId(id, file.id));
  const files = saved.attachments
    .filter((file) => hasFile(file.id))
    .map((file) => ({ savedId: file.id, file: { ...file, id: idOf(file) } }));
  const { authorId: _, createdAt: at, ...fields } = saved;
  const copiedFrom = saved.copiedFrom ?? (copyOf === undefined ? undefined : { name: copyOf, at });
  const post = { ...fields, id, attachments: files.map(({ file }) => file), ...(copiedFrom && { copiedFrom }) };
  return files.length > 0 || saved.body.trim() !== '' ? [{ post, files }] : [];
}
