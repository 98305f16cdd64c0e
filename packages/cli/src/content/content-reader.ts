import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { basename, join } from 'node:path';
import { CONTENT_LOCALES, type ContentLocale } from '@blinkbench/contracts/content';
import { parseDocument } from 'yaml';
import type { z } from 'zod';
import { FieldLocation, parseField } from './content-error';

/** Fields that a learner reads as prose, so that one text cannot serve every language. */
const PROSE_FIELD_NAMES = ['title', 'summary', 'outcome', 'body', 'caption', 'hints', 'explanation', 'success'];

export function isProseField(fieldName: string): boolean {
  return PROSE_FIELD_NAMES.includes(fieldName);
}

/** Replaces each `{ en, es }` object in `value` by its text in `locale`. */
function selectLocale(value: unknown, locale: ContentLocale, location: FieldLocation, fieldName = ''): unknown {
  if (typeof value === 'string' && isProseField(fieldName)) {
    throw location.createError(`Expected a text for each of ${CONTENT_LOCALES.join(', ')}`);
  }
  if (typeof value !== 'object' || value === null) return value;
  if (Array.isArray(value)) {
    return value.map((item, index) => selectLocale(item, locale, location.getChild(index), fieldName));
  }
  const fields = new Map<string, unknown>(Object.entries(value));
  if (!CONTENT_LOCALES.some((name) => fields.has(name))) {
    return Object.fromEntries(
      [...fields].map(([name, field]) => [name, selectLocale(field, locale, location.getChild(name), name)]),
    );
  }
  if (fields.size !== CONTENT_LOCALES.length || !CONTENT_LOCALES.every((name) => fields.has(name))) {
    throw location.createError(
      `Expected the keys ${CONTENT_LOCALES.join(', ')}, received ${[...fields.keys()].join(', ')}. ` +
        'Inside { }, put quotes around a text that has a comma.',
    );
  }
  return fields.get(locale);
}

/** Returns the number that starts the name of a file or directory, such as 3 for `03-blink.yaml`. */
export function getFileOrder(path: string): number {
  const order = Number.parseInt(basename(path), 10);
  if (Number.isNaN(order)) {
    throw new FieldLocation(path).createError('Expected the name to start with its order number');
  }
  return order;
}

/** Lists `path` and everything under it. */
function listPaths(path: string): string[] {
  const names = statSync(path).isDirectory() ? readdirSync(path, { recursive: true, encoding: 'utf8' }) : [];
  return [path, ...names.map((name) => join(path, name))];
}

/** Reads the files of one or more content directories, parsing each once. */
export class ContentReader {
  private readonly directories: string[];
  private readonly pathFilters: string[];
  private readonly documentsByPath = new Map<string, unknown>();

  /** Only the lessons, projects, games and challenges whose path contains one of `pathFilters` are selected. */
  constructor(directories: string[], pathFilters = ['']) {
    const missingDirectory = directories.find((directory) => !existsSync(directory));
    if (missingDirectory) throw new FieldLocation(missingDirectory).createError('The directory does not exist');
    this.directories = directories;
    this.pathFilters = pathFilters;
    const paths = directories.flatMap(listPaths);
    const unmatchedFilter = pathFilters.find((filter) => !paths.some((path) => path.includes(filter)));
    if (unmatchedFilter) throw new FieldLocation(unmatchedFilter).createError('No content path contains this text');
  }

  /** A directory is selected if any file in it is. */
  isSelected(entryPath: string): boolean {
    return listPaths(entryPath).some((path) => this.pathFilters.some((filter) => path.includes(filter)));
  }

  listEntries(directory: string): string[] {
    return readdirSync(directory)
      .filter((name) => !name.startsWith('.'))
      .sort()
      .map((name) => join(directory, name));
  }

  /** Lists the entries of `sectionName`, such as `projects`, in every content directory. */
  listSection(sectionName: string): string[] {
    return this.findPaths(sectionName)
      .flatMap((directory) => this.listEntries(directory))
      .filter((path) => this.isSelected(path));
  }

  /** Returns the path of a shared file such as `covers/piano.svg`, which the field at `location` refers to. */
  findAsset(relativePath: string, location: FieldLocation): string {
    const [path] = this.findPaths(relativePath);
    if (!path) throw location.createError(`The file ${relativePath} does not exist`);
    return path;
  }

  readYaml<Schema extends z.ZodType>(path: string, schema: Schema, locale: ContentLocale): z.infer<Schema> {
    const location = new FieldLocation(path);
    if (!this.documentsByPath.has(path)) {
      if (!path.endsWith('.yaml') || !existsSync(path)) throw location.createError('Expected a .yaml file');
      const document = parseDocument(readFileSync(path, 'utf8'));
      if (document.errors.length > 0) throw location.createError(document.errors[0].message);
      this.documentsByPath.set(path, document.toJS());
    }
    return parseField(schema, selectLocale(this.documentsByPath.get(path), locale, location), location);
  }

  private findPaths(relativePath: string): string[] {
    return this.directories.map((directory) => join(directory, relativePath)).filter((path) => existsSync(path));
  }
}
