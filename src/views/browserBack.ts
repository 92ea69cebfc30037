import { LinkingOptions } from '@react-navigation/native';
import { Routes } from './routes';

/** On a phone the stack handles the back button itself. */
export const BROWSER_BACK: LinkingOptions<Routes> | undefined = undefined;
