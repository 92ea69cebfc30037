import { fromByteArray } from 'base64-js';
import FileShare from 'react-native-share';
import { ShareFile } from './sharedFile';

/** On Android, through the app's own cache, which needs no permission. Before Android 10, only `filenames` keeps a file's ending. */
export const shareFile: ShareFile = async ({ name, type, content }) => {
  const bytes =
    typeof content === 'string' ? new TextEncoder().encode(content) : content;
  await FileShare.open({
    urls: [`data:${type};base64,${fromByteArray(bytes)}`],
    filenames: [name],
    type,
    useInternalStorage: true,
    failOnCancel: false,
  });
  return 'done';
};
