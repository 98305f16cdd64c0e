/** Removes `element` if `elements` has it, and appends it otherwise. */
export function toggleElement<Element>(elements: readonly Element[], element: Element): Element[] {
  return elements.includes(element) ? elements.filter((other) => other !== element) : [...elements, element];
}
