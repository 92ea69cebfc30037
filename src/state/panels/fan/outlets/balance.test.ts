import fc from 'fast-check';
import { between, outcomeFor, solved } from '../../../../../tests/helpers';
import { answersOf } from '../../../forms/present/answers';

/** One trunk with a branch at each outlet, fed by a fan whose pressure falls with the square of its airflow. */
function flowsOf({ trunk, branches, dampers, shutOff, droop }) {
  const flows = [];
  let [pressure, carried] = [1, 0];
  for (let at = branches.length - 1; at >= 0; at--) {
    flows[at] = Math.sqrt(pressure / (branches[at] + dampers[at]));
    carried += flows[at];
    pressure += trunk[at] * carried ** 2;
  }
  const scale = Math.sqrt(shutOff / (pressure + droop * carried ** 2));
  return flows.map(flow => flow * scale);
}

/** A damper only adds resistance, so an outlet can be opened no further than wide open. */
function setDamper(system, at, target) {
  let [open, shut] = [0, 1000 * system.branches[at]];
  for (let step = 0; step < 50; step++) {
    system.dampers[at] = (open + shut) / 2;
    [open, shut] =
      flowsOf(system)[at] > target
        ? [system.dampers[at], shut]
        : [open, system.dampers[at]];
  }
}

function systemOf(outlets) {
  const designs = outlets.map(({ design }) => design);
  const beyond = at => designs.slice(at).reduce((sum, flow) => sum + flow);
  return {
    designs,
    branches: outlets.map(({ design, branch }) => branch / design ** 2),
    trunk: outlets.map(({ run }, at) => run / beyond(at) ** 2),
    dampers: designs.map(() => 0),
    shutOff: 0.8,
    droop: 0.45 / beyond(0) ** 2,
  };
}

function passesToBalance(system) {
  const read = () => flowsOf(system).map(flow => String(Math.round(flow)));
  const designs = system.designs.map(String);
  for (let pass = 0; pass < 10; pass++) {
    const shares = flowsOf(system).map((flow, at) => flow / system.designs[at]);
    if (Math.max(...shares) <= 1.1 * Math.min(...shares)) {
      return pass;
    }
    const readings = read();
    const { key, order } = solved('outlets', { designs, readings }).results;
    if (pass > 0) {
      const { textOf } = answersOf(
        outcomeFor('outlets', { designs, readings }),
      );
      setDamper(system, key - 1, parseFloat(textOf('keyTarget')));
    }
    order.forEach((row, turn) => {
      const { targets } = solved('outlets', {
        designs,
        readings,
        keyAgain: read()[key - 1],
      }).results;
      setDamper(system, row - 1, parseFloat(targets[turn]));
    });
  }
  return Infinity;
}

test('following Balance brings every outlet within 10% of the rest, in 2 passes or fewer on average', () => {
  const outlet = fc.record({
    design: fc.constantFrom(100, 150, 200, 250, 300, 400, 500),
    branch: between(0.08, 0.3),
    run: between(0.005, 0.04),
  });
  const passes = fc
    .sample(fc.array(outlet, { minLength: 5, maxLength: 16, size: 'max' }), {
      numRuns: 60,
      unbiased: true,
    })
    .map(outlets => passesToBalance(systemOf(outlets)));
  const mean = passes.reduce((sum, count) => sum + count) / passes.length;
  expect(mean).toBeGreaterThan(0.9);
  expect(mean).toBeLessThanOrEqual(2);
});
