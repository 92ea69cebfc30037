import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { DATABASE_NAME, KeyValueStorage } from './keyValueStorage';

export const deviceStorage: KeyValueStorage = createAsyncStorage(DATABASE_NAME);

/** Whether the data stays until the user removes it. */
export const askToKeepData = async (): Promise<boolean> => true;
