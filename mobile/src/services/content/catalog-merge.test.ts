import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { mergeCatalog, selectChangedItems } from './catalog-merge';

const itemSchema = z.object({ id: z.string(), order: z.number(), kind: z.enum(['course']), title: z.string() });
const createItem = (id: string, order: number, title = id) => ({ id, order, kind: 'course' as const, title });
const bundledItems = [createItem('a', 1), createItem('c', 3)];

describe('mergeCatalog', () => {
  it('replaces bundled items by id and adds new ones in order', () => {
    const { items } = mergeCatalog(itemSchema, bundledItems, [createItem('c', 3, 'revised'), createItem('b', 2)]);
    expect(items.map(({ title }) => title)).toEqual(['a', 'b', 'revised']);
  });

  it('counts an item of an unknown kind and keeps the others', () => {
    const catalog = mergeCatalog(itemSchema, bundledItems, [
      { ...createItem('d', 4), kind: 'video' },
      createItem('b', 2),
    ]);
    expect(catalog.items.map(({ id }) => id)).toEqual(['a', 'b', 'c']);
    expect(catalog.unsupportedCount).toBe(1);
  });
});

describe('selectChangedItems', () => {
  it('omits an item that equals its bundled copy, whatever the order of its keys', () => {
    const publishedItems = [{ title: 'a', kind: 'course', order: 1, id: 'a' }, createItem('c', 3, 'revised')];
    expect(selectChangedItems(bundledItems, publishedItems)).toEqual([createItem('c', 3, 'revised')]);
  });
});
