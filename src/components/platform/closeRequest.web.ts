declare const CloseWatcher:
  (new () => EventTarget & { destroy(): void }) | undefined;

/** Android's Back closes a dialog, and not the page behind it. Safari has no such watcher. */
export function onCloseRequest(close: () => void): () => void {
  if (typeof CloseWatcher === 'undefined') {
    return () => {};
  }
  const watcher = new CloseWatcher();
  watcher.addEventListener('close', close);
  return () => watcher.destroy();
}
