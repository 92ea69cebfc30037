export interface SharedFile {
  /** With its ending. */
  readonly name: string;
  readonly type: string;
  readonly content: string | Uint8Array<ArrayBuffer>;
}

/** A browser shares only straight after a tap, and a slow file must ask for another. */
export type ShareFile = (file: SharedFile) => Promise<'done' | 'needsTap'>;
