import { execFileSync } from 'node:child_process';

/** Runs React Native's command line, and gives what it printed. */
export const reactNative = (...args) =>
  execFileSync(
    process.execPath,
    ['node_modules/react-native/cli.js', ...args],
    {
      encoding: 'utf8',
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
