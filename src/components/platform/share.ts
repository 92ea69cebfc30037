import { Platform, Share } from 'react-native';
import FileShare from 'react-native-share';

export async function shareText(title: string, message: string): Promise<void> {
  await Share.share({ title, message }, { subject: title });
}

/** The file goes through the app's own cache, which needs no permission. */
export async function shareCsv(name: string, csv: string): Promise<void> {
  const bytes = Array.from(new TextEncoder().encode(csv), byte =>
    String.fromCharCode(byte),
  );
  await FileShare.open({
    url: `data:text/csv;base64,${btoa(bytes.join(''))}`,
    type: 'text/csv',
    // Android adds the ending itself.
    filename: Platform.OS === 'ios' ? `${name}.csv` : name,
    useInternalStorage: true,
    failOnCancel: false,
  });
}
