import { ContentError } from './content-error';

/** Maps every item even after one fails, so that a single run reports the problems of all files. */
export function mapCollectingProblems<Item, Result>(items: readonly Item[], mapItem: (item: Item) => Result): Result[] {
  const problems: string[] = [];
  const results: Result[] = [];
  for (const item of items) {
    try {
      results.push(mapItem(item));
    } catch (error) {
      if (!(error instanceof ContentError)) throw error;
      problems.push(...error.problems);
    }
  }
  if (problems.length > 0) throw new ContentError(problems);
  return results;
}
