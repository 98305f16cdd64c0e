/** Compares the fields of two flat objects of one shape, or the elements of two arrays. */
export function isShallowEqual<Value extends object>(left: Value, right: Value): boolean {
  if (left === right) return true;
  if (Array.isArray(left) && Array.isArray(right)) {
    return left.length === right.length && left.every((element, index) => element === right[index]);
  }
  let keyCount = 0;
  for (const key in left) {
    if (left[key] !== right[key]) return false;
    keyCount++;
  }
  return keyCount === Object.keys(right).length;
}

/** Returns `previous` if it has the content of `next`, so that a renderer can compare by identity. */
export function reuseIfEqual<Value extends object>(previous: Value | null | undefined, next: Value): Value {
  return previous && isShallowEqual(previous, next) ? previous : next;
}

/** Applies `reuseIfEqual` to each element, and then to the array. */
export function reuseElementsIfEqual<Element extends object>(
  previous: readonly Element[] | undefined,
  next: readonly Element[],
): readonly Element[] {
  return reuseIfEqual(
    previous,
    next.map((element, index) => reuseIfEqual(previous?.[index], element)),
  );
}

/** Like `reuseIfEqual`, for an object whose fields may be nested arrays. `next` takes over the unchanged ones. */
export function reuseNestedIfEqual<Value extends object>(previous: Value | null | undefined, next: Value): Value {
  if (!previous || previous === next) return next;
  if (Array.isArray(next) && !next.some(Array.isArray)) return reuseIfEqual(previous, next);
  for (const key in next) {
    const previousField = previous[key];
    const field = next[key];
    if (Array.isArray(field) && Array.isArray(previousField)) next[key] = reuseNestedIfEqual(previousField, field);
  }
  return reuseIfEqual(previous, next);
}

/** Like `reuseIfEqual`, for small nested JSON values outside hot paths. */
export function reuseIfDeepEqual<Value>(previous: Value, next: Value): Value {
  return JSON.stringify(previous) === JSON.stringify(next) ? previous : next;
}
