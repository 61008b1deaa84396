import { createSearch, foldCase, normalizeSearchText } from '@/core/search';

const searchTitles = createSearch(
  [
    'Étagère',
    'Lärche',
    'Ёлка',
    'Κέδρος',
    'Fußbank',
    'Skærebræt',
    'Grandad’s oak chest',
    '50% done',
    'jig_v2',
    'Hinoki 檜',
  ],
  String,
);

test.each([
  ['etagere', 'Étagère'],
  ['LÄRCHE', 'Lärche'],
  ['елка', 'Ёлка'],
  ['ΚΕΔΡΟΣ', 'Κέδρος'],
  ['fussbank', 'Fußbank'],
  ['skaere', 'Skærebræt'],
  ["grandad's", 'Grandad’s oak chest'],
  [' chest  oak ', 'Grandad’s oak chest'],
  ['%', '50% done'],
  ['_', 'jig_v2'],
  ['檜', 'Hinoki 檜'],
])('the query %j matches only %j', (query, expected) => {
  expect(searchTitles(query)).toEqual([expected]);
});

test('a blank query matches every item', () => {
  expect(searchTitles('  ')).toHaveLength(10);
});

test('composed and decomposed text normalize equally', () => {
  expect(normalizeSearchText('E\u0301rable')).toBe(normalizeSearchText('\u00c9rable'));
});

test('foldCase ignores the case of non-ASCII letters', () => {
  expect(foldCase('Möbel')).toBe(foldCase('MÖBEL'));
});

test('foldCase keeps accents distinct', () => {
  expect(foldCase('Möbel')).not.toBe(foldCase('Mobel'));
});
