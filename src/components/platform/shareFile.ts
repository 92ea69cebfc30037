import FileShare from 'react-native-share';
import { base64File } from './base64File';
import { StartFile } from './sharedFile';

/** On Android, through the app's own cache, which needs no permission. Before Android 10, only `filenames` keeps a file's ending. */
export const startFile: StartFile = (name, type) =>
  base64File(content =>
    FileShare.open({
      urls: [`data:${type};base64,${content}`],
      filenames: [name],
      type,
      useInternalStorage: true,
      failOnCancel: false,
    }),
  );
