export interface PickedFile {
  name: string;
  /** In bytes. Check it against a limit before reading. */
  size: number;
  /** The content as UTF-8, less its byte-order mark. Bytes that are not UTF-8 come out as U+FFFD. */
  text(): Promise<string>;
  /** A part of it, read from disk by itself. It is shorter if the file ends sooner. */
  read(start: number, end: number): Promise<Uint8Array<ArrayBuffer>>;
}

export interface PickOptions {
  /** Give both MIME types (`text/csv`) and extensions (`.csv`): phones filter by the first, browsers by either. */
  types: readonly string[];
  multiple?: boolean;
}

/** Opens the system's file picker, and gives no files when it is cancelled. Browsers allow it only after a press. */
export type PickFiles = (options: PickOptions) => Promise<PickedFile[]>;

export interface DropListener {
  /** Whether files are being held over the window. */
  onHover: (hovering: boolean) => void;
  onDrop: (files: PickedFile[]) => void;
}

/** Takes the files that are dropped on the window, until the returned function is called. */
export type WatchFileDrops = (listener: DropListener) => () => void;
