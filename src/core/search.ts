// Latin, Greek and Cyrillic diacritics, Hebrew points and Arabic vowel signs. Indic and Thai vowel
// signs and kana voicing marks are letters of their words, so they stay.
const ACCENTS =
  /[\u0300-\u036f\u1ab0-\u1aff\u1dc0-\u1dff\u0591-\u05bd\u05bf-\u05c7\u064b-\u065f\u0670]/g;

// Characters that Unicode does not decompose into the letters people type for them.
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
  '’': "'",
  '‘': "'",
  '“': '"',
  '”': '"',
};

/** Folds case, accents and white space, so that equal results mean a search match. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(/[^ -~]/g, (character) => REPLACEMENTS[character] ?? character)
    .replace(/\s+/g, ' ')
    .trim();
}

/**
 * Returns a search function over `items`. An item matches when its text contains every word of the
 * query. The texts are normalized once, on the first non-empty query.
 */
export function createSearch<Item>(
  items: Item[],
  getText: (item: Item) => string,
): (query: string) => Item[] {
  let normalizedTexts: string[] | undefined;
  return (query) => {
    const words = normalizeSearchText(query).split(' ').filter(Boolean);
    if (words.length === 0) return items;
    const texts = (normalizedTexts ??= items.map((item) => normalizeSearchText(getText(item))));
    return items.filter((_, index) => words.every((word) => texts[index]?.includes(word)));
  };
}

/** Folds letter case only, for names that must be unique regardless of case. */
export function foldCase(text: string): string {
  return text.normalize('NFC').toLowerCase().toUpperCase();
}
