import {
  errorCodes,
  isErrorWithCode,
  pick,
} from '@react-native-documents/picker';

export interface PickedFile {
  /** In bytes. */
  readonly size: number;
  readonly text: () => Promise<string>;
}

/** Null if the user picks none. The system's picker needs no permission, and its address is on the device. */
export async function pickFile(): Promise<PickedFile | null> {
  try {
    const [{ uri, size }] = await pick();
    return { size: size ?? 0, text: async () => (await fetch(uri)).text() };
  } catch (problem) {
    if (
      isErrorWithCode(problem) &&
      problem.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw problem;
  }
}
