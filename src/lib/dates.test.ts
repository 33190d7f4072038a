import { formatDate } from './dates';

const TIMESTAMP = new Date(2027, 0, 4, 23, 30).toISOString();

it('formats the local date with its year', () => {
  expect(formatDate(TIMESTAMP, 'en-US')).toBe('Jan 4, 2027');
});

it('omits the year only when it equals omittedYear', () => {
  expect(formatDate(TIMESTAMP, 'en-US', 2027)).toBe('Jan 4');
  expect(formatDate(TIMESTAMP, 'en-US', 2028)).toBe('Jan 4, 2027');
});

it('follows languageTag', () => {
  expect(formatDate(TIMESTAMP, 'en-GB')).toBe('4 Jan 2027');
});
