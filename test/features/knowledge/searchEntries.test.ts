import { searchEntries } from '@/features/knowledge/searchEntries';

function searchIds(query) {
  return searchEntries(query).map((entry) => entry.id);
}

test.each([
  ['rebate', 'rebate'],
  ['rabbet', 'rebate'],
  ['mitre', 'splined-mitre'],
  ['miter', 'splined-mitre'],
  ['miter joint', 'splined-mitre'],
  ['box joint', 'finger-joint'],
  ['dado', 'housing'],
  ['housing', 'housing'],
  ['mortice', 'mortise-and-tenon'],
  ['lumber', 'milling'],
  ['glue up', 'gluing-up'],
  [' HALF-LAP ', 'half-lap'],
  ['half blind', 'half-blind-dovetail'],
  ['half-lap joint', 'half-lap'],
  ['mortise & tenon', 'mortise-and-tenon'],
  ['T&G', 'tongue-and-groove'],
  ['box joints', 'finger-joint'],
  ['dadoes', 'housing'],
  ['MITRES', 'splined-mitre'],
  ['bowtie', 'butterfly-key'],
  ['jointer', 'milling'],
])('the first result for "%s" is %s', (query, expectedId) => {
  expect(searchIds(query)[0]).toBe(expectedId);
});

test('the plural "dovetails" ranks the three dovetail joints first', () => {
  expect(searchIds('dovetails').slice(0, 3)).toEqual([
    'through-dovetail',
    'half-blind-dovetail',
    'sliding-dovetail',
  ]);
});

test('a word that occurs only in a summary matches', () => {
  expect(searchIds('racking')).toEqual(['mortise-and-tenon']);
});

test('a word that occurs only in uses matches', () => {
  expect(searchIds('trellis')).toEqual(['half-lap']);
});

test('a name match ranks above an alias match, and that above a summary match', () => {
  expect(searchIds('tongue')).toEqual(['tongue-and-groove', 'splined-mitre', 'mortise-and-tenon']);
});

test('regular expression syntax is searched as text', () => {
  expect(searchIds('.*')).toEqual([]);
});
