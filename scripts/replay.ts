/** Reads cases as JSON lines on standard input, and writes one reply line for each. */
import { createInterface } from 'node:readline';
import { replayCase } from './replayCase';

createInterface({ input: process.stdin }).on('line', line => {
  if (line.trim() === '') {
    return;
  }
  try {
    console.log(JSON.stringify(replayCase(JSON.parse(line.trim()))));
  } catch (problem) {
    console.log(JSON.stringify({ badCase: String(problem) }));
    process.exitCode = 1;
  }
});
