import type { View } from 'react-native';

/** Mounted views that are measured together. In a browser, an `onLayout` on each would read the offsets of all its ancestors. */
export class ViewRegistry<Key> {
  private readonly viewsByKey = new Map<Key, View>();

  /** For a view's `ref`, which passes null when the view unmounts. */
  attachView(key: Key, view: View | null): void {
    if (view) this.viewsByKey.set(key, view);
    else this.viewsByKey.delete(key);
  }

  measureViews(): { key: Key; bounds: DOMRect }[] {
    return Array.from(this.viewsByKey, ([key, view]) => ({ key, bounds: view.getBoundingClientRect() }));
  }
}
