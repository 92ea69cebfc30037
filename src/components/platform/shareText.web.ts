import { startFile } from './shareFile';

/** Most computers have no share sheet. */
export async function shareText(title: string, text: string): Promise<void> {
  if (!navigator.share) {
    const file = startFile(`${title}.txt`, 'text/plain');
    file.append(text);
    await file.share();
    return;
  }
  await navigator.share({ title, text }).catch((problem: Error) => {
    if (problem.name !== 'AbortError') {
      throw problem;
    }
  });
}
