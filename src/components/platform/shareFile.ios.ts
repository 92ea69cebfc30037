import { fromByteArray } from 'base64-js';
import { Share } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';
import { ShareFile } from './sharedFile';

/** react-native-share would link the photo library here, and never says when its own write fails. */
export const shareFile: ShareFile = async ({ name, content }) => {
  const path = `${Dirs.CacheDir}/${name}`;
  await (typeof content === 'string'
    ? FileSystem.writeFile(path, content, 'utf8')
    : FileSystem.writeFile(path, fromByteArray(content), 'base64'));
  await Share.share({ url: `file://${encodeURI(path)}` });
  return 'done';
};
