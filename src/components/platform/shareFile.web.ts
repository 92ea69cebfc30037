import { Part, SharedFile, StartFile } from './sharedFile';

function download(file: File): void {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), {
    href,
    download: file.name,
  }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}

/** An iPhone's home-screen app can't download, and most computers have no share sheet. */
async function share(file: File): ReturnType<SharedFile['share']> {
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
}

/** A blob costs time by its size as it is made, and by its number as the file is. */
const BLOB_LENGTH = 500_000;

export const startFile: StartFile = (name, type) => {
  const blobs: Blob[] = [];
  let rest: Part[] = [];
  let length = 0;
  return {
    append(part) {
      rest.push(part);
      length += part.length;
      if (length > BLOB_LENGTH) {
        blobs.push(new Blob(rest));
        [rest, length] = [[], 0];
      }
    },
    share: () => share(new File([...blobs, ...rest], name, { type })),
  };
};
