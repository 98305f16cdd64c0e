/** Union-find over arbitrary keys. A key that was never merged is a set of its own. */
export class DisjointSets<Key> {
  private readonly parents = new Map<Key, Key>();

  findRoot(key: Key): Key {
    const parent = this.parents.get(key);
    if (parent === undefined) return key;
    const root = this.findRoot(parent);
    this.parents.set(key, root);
    return root;
  }

  mergeSets(first: Key, second: Key): void {
    const firstRoot = this.findRoot(first);
    const secondRoot = this.findRoot(second);
    if (firstRoot !== secondRoot) this.parents.set(secondRoot, firstRoot);
  }

  /** Partitions `keys` by set, in order of first occurrence. */
  groupKeys<Member extends Key>(keys: readonly Member[]): Member[][] {
    const groups = new Map<Key, Member[]>();
    for (const key of keys) {
      const root = this.findRoot(key);
      const group = groups.get(root);
      if (group) group.push(key);
      else groups.set(root, [key]);
    }
    return [...groups.values()];
  }
}
