// Keeps a keyboard user's focus on a control, where a browser would drop it to the page. For touch and mouse users
// nothing here moves the focus or reads the layout.

import { TEXT_FIELD_SELECTOR } from './browser';

const SCOPE_SELECTOR = '[data-focus-scope], [aria-modal]';
const CONTROL_SELECTOR = '[tabindex="0"], input, textarea';

/** The elements that a keyboard user has focused, oldest first. */
const focusHistory = new Set<HTMLElement>();
/** The focused element and its ancestors, which cannot be read after it is removed. */
let focusPath: HTMLElement[] = [];
let isKeyboardInUse = false;

/** An element that is removed or hidden shrinks to nothing, and fires no event. */
const removalObserver = new ResizeObserver(() => setTimeout(restoreLostFocus));

function isTextField(target: EventTarget | null): boolean {
  return target instanceof Element && target.matches(TEXT_FIELD_SELECTOR);
}

function isAvailable(element: HTMLElement): boolean {
  return (
    !element.closest('[aria-hidden="true"], [inert], :disabled') &&
    element.getClientRects().length > 0 &&
    getComputedStyle(element).visibility === 'visible'
  );
}

function findNearestControl(ancestors: HTMLElement[]): HTMLElement | undefined {
  for (const ancestor of ancestors) {
    const control = Array.from(ancestor.querySelectorAll<HTMLElement>(CONTROL_SELECTOR)).find(isAvailable);
    if (control) return control;
  }
  return undefined;
}

/** Stays inside a panel or dialog that is still open, and otherwise returns to the latest control that still shows. */
function restoreLostFocus(): void {
  const [lastFocused] = focusPath;
  if (!lastFocused || isAvailable(lastFocused)) return;
  if (document.activeElement !== document.body && document.activeElement !== lastFocused) return;
  const ancestors = focusPath.filter(isAvailable);
  const isInScope = ancestors.some((ancestor) => ancestor.matches(SCOPE_SELECTOR));
  const previousControl = isInScope ? undefined : [...focusHistory].reverse().find(isAvailable);
  (previousControl ?? findNearestControl(ancestors))?.focus();
}

function clearFocusPath(): void {
  focusPath = [];
  removalObserver.disconnect();
}

function recordFocus(event: Event): void {
  if (!isKeyboardInUse || !(event.target instanceof HTMLElement) || event.target === document.body) return;
  if (event.target === focusPath[0]) return;
  clearFocusPath();
  focusPath = event.composedPath().filter((target) => target instanceof HTMLElement);
  removalObserver.observe(event.target);
  for (const element of focusHistory) {
    if (element === event.target || !element.isConnected) focusHistory.delete(element);
  }
  focusHistory.add(event.target);
}

function handleKeyDown(event: KeyboardEvent): void {
  // An on-screen keyboard sends key events too, but has neither of these keys.
  isKeyboardInUse ||= !isTextField(event.target) || event.key === 'Tab' || event.key === 'Escape';
  recordFocus(event);
}

function handlePointerDown(): void {
  isKeyboardInUse = false;
  clearFocusPath();
}

function handleKeyUp(event: KeyboardEvent): void {
  // A control that the key disabled keeps its size.
  if (!isTextField(event.target)) setTimeout(restoreLostFocus);
}

window.addEventListener('keydown', handleKeyDown, true);
window.addEventListener('keyup', handleKeyUp, true);
window.addEventListener('pointerdown', handlePointerDown, true);
window.addEventListener('focusin', recordFocus, true);

/** Moves a keyboard user's focus to `scope`, which has just opened, unless it is there already or they are typing. */
export function enterFocusScope(scope: HTMLElement): void {
  scope.dataset.focusScope = '';
  if (!isKeyboardInUse || scope.contains(document.activeElement) || isTextField(document.activeElement)) return;
  scope.tabIndex = -1;
  scope.focus({ preventScroll: true });
}
