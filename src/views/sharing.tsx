/** The one way that a text or a file leaves the app. */
import { ReactElement } from 'react';
import { create } from 'zustand';
import { TextButton } from '../components/Button';
import { Dialog } from '../components/dialogs/Dialog';
import { Part, SharedFile } from '../components/platform/sharedFile';
import { startFile } from '../components/platform/shareFile';
import { shareText } from '../components/platform/shareText';
import { Words } from '../components/Words';
import { Progress } from '../state/progress';
import { useStrings } from '../state/stores/data';
import { notify } from '../state/stores/notices';
import { closeDialog, isDialogOpen, showDialog } from './DialogScreen';

/** Work goes on for this long, and then rests so that a tap or a frame can have its turn. */
const SLICE_MS = 25;
const REST_MS = 4;
/** Work that is done sooner than this shows no progress. */
const QUIET_MS = 400;

const fileName = (title: string): string =>
  title.replace(/[\\/:*?"<>|%#\p{Cc}]/gu, '-').replace(/^\.+/, '-');

const couldNotShare = (): void => notify('couldNotShare');

export const sendText = (title: string, text: string): Promise<void> =>
  shareText(fileName(title), text).catch(couldNotShare);

type Ready = SharedFile & { readonly name: string };

const useProgress = create<{ share: number; ready: Ready | null }>(() => ({
  share: 0,
  ready: null,
}));

function ProgressDialog(): ReactElement {
  const { common, sharing } = useStrings();
  const { share, ready } = useProgress();
  const send = (file: SharedFile): void => {
    file.share().catch(couldNotShare);
    closeDialog();
  };
  return (
    <Dialog
      title={ready ? sharing.ready : sharing.preparing}
      onCancel={closeDialog}
      action={
        ready && (
          <TextButton
            testID="share-ready"
            filled
            label={common.share}
            onPress={() => send(ready)}
          />
        )
      }
    >
      <Words testID="share-progress" tone="muted">
        {ready ? ready.name : `${Math.floor(100 * share)}%`}
      </Words>
    </Dialog>
  );
}

const rest = (): Promise<void> =>
  new Promise(resume => setTimeout(resume, REST_MS));

const CANCELED = Symbol('canceled');

let isBusy = false;

/** Makes a file a slice at a time, with progress and Cancel once that is slow, and shares it. */
export async function sendFile(
  name: string,
  type: string,
  make: (progress: Progress) => Promise<Iterable<Part>>,
): Promise<void> {
  if (isBusy) {
    return;
  }
  isBusy = true;
  const dialog = <ProgressDialog />;
  const start = Date.now();
  let [sliced, isShown] = [start, false];
  const progress: Progress = async share => {
    if (Date.now() - sliced < SLICE_MS) {
      return;
    }
    useProgress.setState({ share, ready: null });
    await rest();
    if (!isShown && Date.now() - start > QUIET_MS) {
      showDialog(dialog);
      isShown = isDialogOpen(dialog);
      await rest();
    }
    sliced = Date.now();
    if (isShown && !isDialogOpen(dialog)) {
      throw CANCELED;
    }
  };
  try {
    await rest();
    const parts = await make(progress);
    const file = startFile(fileName(name), type);
    for (const part of parts) {
      file.append(part);
      await progress(1);
    }
    if (isShown) {
      closeDialog();
    }
    isBusy = false;
    if ((await file.share()) === 'needsTap') {
      useProgress.setState({ ready: { ...file, name: fileName(name) } });
      showDialog(dialog);
    }
  } catch (problem) {
    isBusy = false;
    if (isDialogOpen(dialog)) {
      closeDialog();
    }
    if (problem !== CANCELED) {
      couldNotShare();
    }
  }
}
