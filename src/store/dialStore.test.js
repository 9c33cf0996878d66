import { chooseSimSlot } from './dialStore';

test.each([
  [[], 'ask', null],
  [[], 1, null],
  [[0], 'ask', 0],
  [[0], 1, 0],
  [[1], 0, 1],
  [[0, 1], 'ask', 'ask'],
  [[0, 1], 0, 0],
  [[0, 1], 1, 1],
  [[0, 2], 1, 'ask'],
])('slots %j with the default %j choose %j', (slots, defaultSim, expected) => {
  const simSlots = slots.map(slot => ({ slot, carrierName: '' }));

  expect(chooseSimSlot(simSlots, defaultSim)).toBe(expected);
});
