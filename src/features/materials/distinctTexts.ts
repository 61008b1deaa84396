import { foldCase } from '@/core/search';

/** Drops empty texts, and keeps the first of those that differ only in letter case. */
export function getDistinctTexts(texts: string[]): string[] {
  const textsByKey = new Map<string, string>();
  for (const text of new Set(texts)) {
    const key = foldCase(text);
    if (key !== '' && !textsByKey.has(key)) textsByKey.set(key, text);
  }
  return [...textsByKey.values()];
}
