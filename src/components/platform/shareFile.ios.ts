import { Share } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';
import { base64File } from './base64File';
import { StartFile } from './sharedFile';

/** react-native-share would link the photo library here, and never says when its own write fails. */
export const startFile: StartFile = name =>
  base64File(async content => {
    const path = `${Dirs.CacheDir}/${name}`;
    // In one write, since the library's append does not catch a full disk.
    await FileSystem.writeFile(path, content, 'base64');
    await Share.share({ url: `file://${encodeURI(path)}` });
  });
