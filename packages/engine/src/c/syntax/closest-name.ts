const MAX_COMPARED_LENGTH = 64;

/** Optimal string alignment distance: insertions, deletions, substitutions and adjacent transpositions. */
function computeEditDistance(left: string, right: string): number {
  let olderRow: number[] = [];
  let previousRow = Array.from({ length: right.length + 1 }, (_, index) => index);
  for (let leftIndex = 1; leftIndex <= left.length; leftIndex++) {
    const row = [leftIndex];
    for (let rightIndex = 1; rightIndex <= right.length; rightIndex++) {
      const substitution = previousRow[rightIndex - 1] + (left[leftIndex - 1] === right[rightIndex - 1] ? 0 : 1);
      const isTransposed =
        leftIndex > 1 && left[leftIndex - 1] === right[rightIndex - 2] && left[leftIndex - 2] === right[rightIndex - 1];
      const transposition = isTransposed ? olderRow[rightIndex - 2] + 1 : Infinity;
      row.push(Math.min(previousRow[rightIndex] + 1, row[rightIndex - 1] + 1, substitution, transposition));
    }
    olderRow = previousRow;
    previousRow = row;
  }
  return previousRow[right.length];
}

/** Returns the candidate of which `name` is most likely a misspelling. Letter case costs nothing. */
export function findClosestName(name: string, candidates: Iterable<string>): string | undefined {
  if (name.length > MAX_COMPARED_LENGTH) return undefined;
  const lowerCaseName = name.toLowerCase();
  let maxDistance = Math.min(2, Math.floor(name.length / 3));
  let closestName: string | undefined;
  for (const candidate of candidates) {
    if (candidate === name || Math.abs(candidate.length - name.length) > maxDistance) continue;
    const distance = computeEditDistance(lowerCaseName, candidate.toLowerCase());
    if (distance > maxDistance) continue;
    closestName = candidate;
    maxDistance = distance - 1;
  }
  return closestName;
}
