/** A stretch of a file. Text is written as UTF-8. */
export type Part = string | Uint8Array<ArrayBuffer>;

/** It is put together a part at a time, so that a large one never holds up the screen. */
export interface SharedFile {
  readonly append: (part: Part) => void;
  /** A browser shares only straight after a tap, and a slow file must ask for another. */
  readonly share: () => Promise<'done' | 'needsTap'>;
}

/** `name` has its ending. */
export type StartFile = (name: string, type: string) => SharedFile;
