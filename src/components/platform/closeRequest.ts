/** Calls back on the system's Back, and gives the way to stop. On a phone, Modal sees to it. */
export const onCloseRequest =
  (_close: () => void): (() => void) =>
  () => {};
