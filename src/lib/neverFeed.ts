// Things that never belong in a worm bin, and the search words that name them.
import { getSearchTerms } from './text';

export interface NeverFeedTopic {
  title: string;
  reason: string;
  keywords: string;
  /** Words that turn a keyword into a valid material, as "manure" does for "chicken". */
  exceptions: string;
}

export const NEVER_FEED_TOPICS: readonly NeverFeedTopic[] = [
  {
    title: 'Meat and bones',
    reason: 'They rot before worms can eat them, smell foul and draw rats and flies.',
    keywords:
      'meat beef pork chicken turkey lamb bacon ham sausage sausages steak mince bone bones',
    exceptions: 'manure poo poop droppings litter feed bedding coop meal',
  },
  {
    title: 'Fish and seafood',
    reason: 'They rot fast, give off ammonia and draw pests.',
    keywords: 'fish seafood salmon tuna sardine sardines prawn shrimp',
    exceptions: 'meal shell',
  },
  {
    title: 'Dairy',
    reason: 'It turns rancid, shuts out air and makes the whole bin smell.',
    keywords: 'dairy milk cheese cheeses yogurt yoghurt butter cream',
    exceptions: 'manure solids fiber fibre peanut almond nut',
  },
  {
    title: 'Oil and grease',
    reason: 'Worms breathe through their skin, and fat coats it.',
    keywords: 'oil oily grease greasy fat lard fried mayonnaise mayo dressing',
    exceptions: '',
  },
  {
    title: 'Salty food',
    reason: 'Salt draws water out of worms and builds up in the castings.',
    keywords: 'salt salty salted brine pickle pickles pickled crisps pretzel fries',
    exceptions: '',
  },
  {
    title: 'Dog and cat waste',
    reason: 'It can carry parasites that survive a worm bin and infect people.',
    keywords: 'dog cat pet puppy kitten kitty',
    exceptions: 'hair fur',
  },
];

function includesAnyTerm(words: string, terms: readonly string[]): boolean {
  return getSearchTerms(words).some((word) => terms.includes(word));
}

export function findNeverFeedTopic(query: string): NeverFeedTopic | undefined {
  const terms = getSearchTerms(query);
  return NEVER_FEED_TOPICS.find(
    ({ keywords, exceptions }) =>
      includesAnyTerm(keywords, terms) && !includesAnyTerm(exceptions, terms),
  );
}
