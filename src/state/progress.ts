/** Long work calls this between its parts, with the share that is done, so that the screen can draw. It throws if the user cancels. */
export type Progress = (share: number) => Promise<void>;
