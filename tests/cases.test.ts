import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { replayCase } from '../scripts/replayCase';
import { figure } from './helpers';

const load = name =>
  readFileSync(`${__dirname}/cases/${name}.jsonl`, 'utf8')
    .trim()
    .split('\n')
    .map(line => JSON.parse(line))
    .map(given => [given.keys ?? JSON.stringify(given.inputs), given]);

test.each(load('keypad'))('keypad: %s', (_, given) => {
  expect(replayCase(given)).toEqual({ display: given.expect });
});

test.each(
  [
    'again',
    'fan',
    'fan-job',
    'forms',
    'metal',
    'panels',
    'plain',
    'system',
  ].flatMap(load),
)('form: %s', (_, given) => {
  const reply = replayCase(given);
  expect([reply.error, reply.asks]).toEqual([given.error, given.asks]);
  expect(reply.caveats ?? []).toEqual(
    expect.arrayContaining(given.caveats ?? []),
  );
  if (given.notes) {
    expect(reply.notes).toEqual(given.notes);
  }
  for (const [id, wanted] of Object.entries(given.expect ?? {})) {
    if (wanted?.near === undefined) {
      expect(reply.results[id] ?? null).toEqual(wanted);
    } else {
      expect(
        Math.abs(figure(reply.results[id]) - wanted.near),
      ).toBeLessThanOrEqual(wanted.within);
    }
  }
});

test('the replay command writes one line for each case', () => {
  const input = [
    '{"keys":"10 ft conv m","settings":{"decimals":2}}',
    '',
    '{"panel":"triangle","inputs":{"a":"1","b":"2","c":"5"}}',
  ].join('\r\n');
  const output = execFileSync('npm', ['run', '-s', 'replay'], { input });
  expect(String(output)).toBe(
    '{"display":"3.05 M"}\n{"error":"Not a triangle"}\n',
  );
});
