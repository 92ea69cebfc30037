function download(name: string, type: string, text: string): void {
  const href = URL.createObjectURL(
    new Blob([text], { type: `${type};charset=utf-8` }),
  );
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}

/** Most computers have no share sheet. */
export async function shareText(title: string, text: string): Promise<void> {
  if (!navigator.share) {
    download(`${title}.txt`, 'text/plain', text);
    return;
  }
  await navigator.share({ title, text }).catch((problem: Error) => {
    if (problem.name !== 'AbortError') {
      throw problem;
    }
  });
}

export const shareCsv = async (name: string, csv: string): Promise<void> =>
  download(`${name}.csv`, 'text/csv', csv);
