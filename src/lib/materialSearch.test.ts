import { buildCustomMaterial } from '../../dev/builders';
import { BUILT_IN_MATERIALS } from './library';
import { createMaterialIndex, searchMaterials } from './materialSearch';

const INDEX = createMaterialIndex([
  ...BUILT_IN_MATERIALS,
  buildCustomMaterial({ name: 'Marc de Café', category: 'food' }),
]);

function searchNames(query, filter = 'all') {
  return searchMaterials(INDEX, query, filter).map(({ name }) => name);
}

it.each([
  ['courgette', 'Zucchini'],
  ['ZUCCHINI', 'Zucchini'],
  ['cafe marc', 'Marc de Café'],
  ['zücchini', 'Zucchini'],
  ['bananas', 'Banana peels'],
  ['tomato', 'Tomatoes'],
  ['blueberry', 'Blueberries'],
  [' soaked,  cardboard ', 'Shredded cardboard, soaked'],
])('finds "%s" as %s', (query, expectedName) => {
  expect(searchNames(query)[0]).toBe(expectedName);
});

it('finds every built-in material by its name and by each alias', () => {
  for (const { name, aliases } of BUILT_IN_MATERIALS) {
    for (const query of [name, ...aliases]) expect(searchNames(query)).toContain(name);
  }
});

it('ranks the start of a word in a name, then in an alias, then any other match', () => {
  const index = createMaterialIndex([
    buildCustomMaterial({ name: 'Acorns' }),
    buildCustomMaterial({ name: 'Maize', aliases: ['corn'] }),
    buildCustomMaterial({ name: 'Sweet corn' }),
  ]);
  expect(searchMaterials(index, 'corn', 'all').map(({ name }) => name)).toEqual([
    'Sweet corn',
    'Maize',
    'Acorns',
  ]);
});

it('lists every material alphabetically for an empty query', () => {
  const names = searchNames('');
  expect(names).toHaveLength(BUILT_IN_MATERIALS.length + 1);
  expect(names.slice(0, 3)).toEqual(['Alfalfa hay', 'Alfalfa meal', 'Alfalfa pellets']);
});

it('filters by category', () => {
  expect(searchNames('alfalfa', 'garden')).toEqual(['Alfalfa hay']);
});

it('lists a custom material under Custom and under its category', () => {
  expect(searchNames('', 'custom')).toEqual(['Marc de Café']);
  expect(searchNames('', 'food')).toContain('Marc de Café');
});

it('treats regular expression syntax as text', () => {
  expect(searchNames('.*')).toEqual([]);
});

it('ranks a name that starts with the query above one that contains it', () => {
  expect(searchNames('vegetable scraps')[0]).toBe('Vegetable scraps');
});
