import { remembered } from './remembered';

test('works again only for a new key or a new argument', () => {
  const work = jest.fn(({ size }, times) => size * times);
  const scaled = remembered(work);
  const duct = { size: 12 };
  expect([scaled(duct, 2), scaled(duct, 2), scaled(duct, 3)]).toEqual([
    24, 24, 36,
  ]);
  expect(work).toHaveBeenCalledTimes(2);
});

test('stays right, and lets old keys go, over many thousands of keys', () => {
  const work = jest.fn(({ size }) => size);
  const sizeOf = remembered(work);
  const ducts = Array.from({ length: 10_000 }, (_, size) => ({ size }));
  expect(ducts.every(duct => sizeOf(duct) === duct.size)).toBe(true);
  work.mockClear();
  expect([sizeOf(ducts[9999]), sizeOf(ducts[0])]).toEqual([9999, 0]);
  expect(work.mock.calls).toEqual([[ducts[0]]]);
});
