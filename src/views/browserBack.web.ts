import { LinkingOptions } from '@react-navigation/native';
import { Routes } from './routes';

/** Every screen keeps the one address, so Back walks the stack and a reload starts at the calculator. */
export const BROWSER_BACK: LinkingOptions<Routes> = {
  prefixes: [],
  getPathFromState: () => location.pathname + location.search,
  getStateFromPath: () => undefined,
};
