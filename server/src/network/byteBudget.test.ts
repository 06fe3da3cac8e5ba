import { expect, test } from 'vitest';
import { createByteBudget } from './byteBudget';

const stream = (...texts) => texts.map(text => Buffer.from(text));
const asText = async chunks => chunks?.join('');

test('a stream is turned away while another fills the budget, and fits afterwards', async () => {
  const hold = createByteBudget(6);
  const second = () => hold(stream('ef', 'gh'), asText);
  expect(await hold(stream('ab', 'cd'), second)).toBeUndefined();
  expect(await second()).toBe('efgh');
});

test('a stream that breaks off gives its share back', async () => {
  const hold = createByteBudget(4);
  async function* breaking() {
    yield Buffer.from('abcd');
    throw new Error('Hung up');
  }
  await expect(hold(breaking(), asText)).rejects.toThrow('Hung up');
  expect(await hold(stream('ef'), asText)).toBe('ef');
});
