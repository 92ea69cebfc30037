import { shareCsv, shareText } from '../components/platform/share';
import { notify } from '../state/stores/notices';

const fileName = (title: string): string =>
  title.replace(/[\\/:*?"<>|%#\p{Cc}]/gu, '-').replace(/^\.+/, '-');

const orNotice = (sharing: Promise<void>): Promise<void> =>
  sharing.catch(() => notify('couldNotShare'));

export const sendText = (title: string, text: string): Promise<void> =>
  orNotice(shareText(fileName(title), text));

export const sendCsv = (title: string, csv: string): Promise<void> =>
  orNotice(shareCsv(fileName(title), csv));
