import { foldCase } from '@/core/search';
import type { Category } from '@/db/schema';

/**
 * Maps the id of each new or renamed category whose name is taken to the id of the stored category
 * that holds the name. `storedNames` maps stored ids to names.
 */
export function findCategoryAliases(
  storedNames: Map<string, string>,
  changedCategories: Category[],
): Map<string, string> {
  const changedIds = new Set(changedCategories.map((category) => category.id));
  const idsByTakenName = new Map(
    [...storedNames]
      .filter(([id]) => !changedIds.has(id))
      .map(([id, name]) => [foldCase(name), id]),
  );

  const aliases = new Map<string, string>();
  for (const { id, name } of changedCategories) {
    const storedId = idsByTakenName.get(foldCase(name));
    if (storedId) aliases.set(id, storedId);
  }
  if (aliases.size === 0) return aliases;

  // A category that cannot be renamed keeps its stored name, which is then taken too.
  const remainingCategories = changedCategories.filter(({ id }) => !aliases.has(id));
  return new Map([...aliases, ...findCategoryAliases(storedNames, remainingCategories)]);
}
