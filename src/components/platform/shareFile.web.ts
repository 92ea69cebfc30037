import { ShareFile } from './sharedFile';

function download(file: File): void {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), {
    href,
    download: file.name,
  }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}

/** An iPhone's home-screen app can't download, and most computers have no share sheet. */
export const shareFile: ShareFile = async ({ name, type, content }) => {
  const file = new File([content], name, { type });
  if (!navigator.canShare?.({ files: [file] })) {
    download(file);
    return 'done';
  }
  if (navigator.userActivation?.isActive === false) {
    return 'needsTap';
  }
  await navigator.share({ files: [file] }).catch((problem: Error) => {
    // Chrome's share sheet refuses some kinds of file, a backup among them.
    if (problem.name === 'NotAllowedError') {
      download(file);
    } else if (problem.name !== 'AbortError') {
      throw problem;
    }
  });
  return 'done';
};
