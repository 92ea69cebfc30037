import { shareFile } from './shareFile';

/** Most computers have no share sheet. */
export async function shareText(title: string, text: string): Promise<void> {
  if (!navigator.share) {
    await shareFile({
      name: `${title}.txt`,
      type: 'text/plain',
      content: text,
    });
    return;
  }
  await navigator.share({ title, text }).catch((problem: Error) => {
    if (problem.name !== 'AbortError') {
      throw problem;
    }
  });
}
