import { BUILT_IN_MATERIALS } from './library';
import { findNeverFeedTopic } from './neverFeed';

it.each([
  ['meat', 'Meat and bones'],
  ['bones', 'Meat and bones'],
  ['Roast CHICKEN', 'Meat and bones'],
  ['fish', 'Fish and seafood'],
  ['prawns', 'Fish and seafood'],
  ['dairy', 'Dairy'],
  ['cheeses', 'Dairy'],
  ['olive oil', 'Oil and grease'],
  ['salty food', 'Salty food'],
  ['dog poo', 'Dog and cat waste'],
  ['cat litter', 'Dog and cat waste'],
  ['puppies', 'Dog and cat waste'],
])('explains "%s" under %s', (query, expectedTitle) => {
  expect(findNeverFeedTopic(query)?.title).toBe(expectedTitle);
});

it.each(['', 'chicken poo', 'dog hair', 'soil', 'cattle'])(
  'has no explanation for "%s"',
  (query) => {
    expect(findNeverFeedTopic(query)).toBeUndefined();
  },
);

it('has no explanation for the name or an alias of a built-in material', () => {
  const queries = BUILT_IN_MATERIALS.flatMap(({ name, aliases }) => [name, ...aliases]);
  expect(queries.filter(findNeverFeedTopic)).toEqual([]);
});

it.each(['peanut butter', 'bone meal'])('does not mistake "%s" for dairy or meat', (query) => {
  expect(findNeverFeedTopic(query)).toBeUndefined();
});
