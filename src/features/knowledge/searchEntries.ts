import { createSearch, normalizeSearchText } from '@/core/search';

import { REFERENCE_ENTRIES, type RefEntry } from './referenceEntries';

/** American terms and other spellings, keyed by the British term that the entries use. */
const EQUIVALENT_TERMS = {
  carcase: 'carcass',
  dowelled: 'doweled',
  gluing: 'glueing',
  lipping: 'edge banding',
  mitre: 'miter',
  mortise: 'mortice',
  panelling: 'paneling',
  planer: 'jointer',
  rebate: 'rabbet',
  timber: 'lumber',
  worktop: 'countertop',
};

function getSearchText({ name, aliases, type, summary, uses }: RefEntry): string {
  const text = [name, ...aliases, type, summary, uses].join(' ').toLowerCase();
  const equivalents = Object.entries(EQUIVALENT_TERMS).filter(([term]) => text.includes(term));
  return [text, ...equivalents.flat()].join(' ');
}

function normalizePhrase(text: string): string {
  return normalizeSearchText(text.replace(/-/g, ' '));
}

/** 0 if the name contains `phrase`, 1 if an alias does, otherwise 2. */
function getMatchRank({ name, aliases }: RefEntry, phrase: string): number {
  if (normalizePhrase(name).includes(phrase)) return 0;
  return aliases.some((alias) => normalizePhrase(alias).includes(phrase)) ? 1 : 2;
}

const filterEntries = createSearch(REFERENCE_ENTRIES, getSearchText);

/** Searches joints and processes, best match first. A hyphen in `query` separates words. */
export function searchEntries(query: string): RefEntry[] {
  const phrase = normalizePhrase(query);
  return [...filterEntries(phrase)].sort(
    (a, b) => getMatchRank(a, phrase) - getMatchRank(b, phrase),
  );
}
