import type { View } from 'react-native';
import type { Bytes } from './blobs.types';
import type { PickedFile } from './files.types';

export interface Size {
  width: number;
  height: number;
}

export interface Fitted extends Size {
  bytes: Bytes;
}

/** Something that the user has chosen to attach. */
export interface Picked extends Omit<PickedFile, 'text'> {
  /** What the system takes it for. May be empty. */
  mime: string;
  /** Draws it anew, upright and no larger than `edge` either way, which leaves all metadata behind. */
  redraw(format: 'jpeg' | 'png', edge: number): Promise<Fitted>;
  /** Removes the copy that the picker made, if any. */
  dispose(): void;
}

export type MediaSource = 'camera' | 'photos' | 'files';

export interface Media {
  sources: readonly MediaSource[];
  /** Gives nothing when it is cancelled. `room` is how many more are wanted, which not every picker heeds. */
  pick(source: MediaSource, room: number): Promise<Picked[] | 'denied'>;
  /** Takes the files that are dropped on a view or pasted inside it, until the returned function is called. */
  watch(view: View, listener: { onHover: (hovering: boolean) => void; onFiles: (files: Picked[]) => void }): () => void;
}
