import {findWinnerId, isStackExhausted} from '@foyer/core/rounds/outcome';
import {roundCodeSchema} from '@foyer/core/rounds/round';
import fc from 'fast-check';

const STACK = ['a', 'b', 'c'];
const voterArbitrary = fc.record({votes: fc.dictionary(fc.constantFrom(...STACK), fc.boolean())});

test('the earliest unanimous title wins', () => {
  const voters = [{votes: {c: true, b: true, a: true}}, {votes: {c: true, b: true}}];
  expect(findWinnerId(STACK, voters)).toBe('b');
});

test('a lone voter never wins', () => {
  fc.assert(fc.property(voterArbitrary, voter => findWinnerId(STACK, [voter]) === undefined));
});

test('a stack is exhausted exactly when yes to every open vote would still give no winner', () => {
  fc.assert(
    fc.property(fc.array(voterArbitrary, {minLength: 2, maxLength: 12}), voters => {
      const bestCase = voters.map(({votes}) => ({votes: {a: true, b: true, c: true, ...votes}}));
      expect(isStackExhausted(STACK, voters)).toBe(findWinnerId(STACK, bestCase) === undefined);
    }),
  );
});

test.each(['abc234', ' ABC 234 ', 'ABC-234', 'Join me: foyer://round/ABC234'])(
  '%s is the code ABC234',
  text => {
    expect(roundCodeSchema.parse(text)).toBe('ABC234');
  },
);
