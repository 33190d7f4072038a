import { createFailure, createSuccess, getFailureMessage } from './result';

it('returns the message of a failure', () => {
  expect(getFailureMessage(createFailure('Enter a name.'))).toBe('Enter a name.');
});

it.each([createSuccess(1), null])('returns no message for %j', (result) => {
  expect(getFailureMessage(result)).toBeNull();
});
