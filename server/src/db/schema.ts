import type { Challenge, Course, Lesson } from '@blinkbench/contracts/content';
import type { Circuit, ControllerLayout, Progress, RecordKind, VersionVector } from '@blinkbench/contracts/records';
import {
  bigint,
  boolean,
  customType,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

/** A `timestamptz` that is read and written in the contracts' ISO 8601 form. */
const isoTimestamp = customType<{ data: string }>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: (value) => new Date(String(value)).toISOString(),
});

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  passwordHash: text().notNull(),
  displayName: text().notNull(),
  locale: text().notNull(),
  createdAt: isoTimestamp()
    .notNull()
    .$defaultFn(() => new Date().toISOString()),
  /** Raised by each write of a record. A pull cursor is a value of this counter. */
  changeSequence: bigint({ mode: 'number' }).notNull().default(0),
});

const userReference = [() => users.id, { onDelete: 'cascade' }] as const;

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(...userReference),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index('sessions_user_index').on(table.userId), index('sessions_expiry_index').on(table.expiresAt)],
);

export const rateLimits = pgTable('rate_limits', {
  keyHash: text().primaryKey(),
  attemptCount: integer().notNull(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
});

const versionColumns = {
  versionVector: jsonb().$type<VersionVector>(),
  /** The record's fields that have no column, such as those of a newer app. */
  extraFields: jsonb().$type<Record<string, unknown>>().notNull().default({}),
};

// The owner is part of each primary key, so equal ids from two users never collide.

export const circuits = pgTable(
  'circuits',
  {
    ownerId: uuid()
      .notNull()
      .references(...userReference),
    id: uuid().notNull(),
    title: text().notNull(),
    components: jsonb().$type<Circuit['components']>().notNull(),
    wires: jsonb().$type<Circuit['wires']>().notNull(),
    program: jsonb().$type<Omit<Circuit['program'], 'blocks'> & { blocks: unknown }>().notNull(),
    ...versionColumns,
    updatedAt: isoTimestamp().notNull(),
    changeSequence: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.id] }),
    index('circuits_pull_index').on(table.ownerId, table.changeSequence),
  ],
);

export const layouts = pgTable(
  'layouts',
  {
    ownerId: uuid()
      .notNull()
      .references(...userReference),
    id: uuid().notNull(),
    name: text().notNull(),
    bindings: jsonb().$type<ControllerLayout['bindings']>().notNull(),
    releaseBindings: jsonb().$type<ControllerLayout['releaseBindings']>().notNull(),
    deviceName: text(),
    ...versionColumns,
    updatedAt: isoTimestamp().notNull(),
    changeSequence: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.id] }),
    index('layouts_pull_index').on(table.ownerId, table.changeSequence),
  ],
);

// `lessonId` and `challengeId` are not foreign keys: an app may bundle content that this database has not published.

export const progress = pgTable(
  'progress',
  {
    userId: uuid()
      .notNull()
      .references(...userReference),
    lessonId: uuid().notNull(),
    stepIndex: integer().notNull(),
    status: text().$type<Progress['status']>().notNull(),
    updatedAt: isoTimestamp().notNull(),
    changeSequence: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.lessonId] }),
    index('progress_pull_index').on(table.userId, table.changeSequence),
  ],
);

export const submissions = pgTable(
  'submissions',
  {
    userId: uuid()
      .notNull()
      .references(...userReference),
    id: uuid().notNull(),
    challengeId: uuid().notNull(),
    circuitId: uuid(),
    passed: boolean().notNull(),
    score: smallint().notNull(),
    starCount: smallint(),
    attemptStartedAt: isoTimestamp(),
    submittedAt: isoTimestamp().notNull(),
    changeSequence: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index('submissions_pull_index').on(table.userId, table.changeSequence),
  ],
);

export const work = pgTable(
  'work',
  {
    userId: uuid()
      .notNull()
      .references(...userReference),
    id: text().notNull(),
    value: jsonb(),
    ...versionColumns,
    updatedAt: isoTimestamp().notNull(),
    changeSequence: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index('work_pull_index').on(table.userId, table.changeSequence),
  ],
);

export const tombstones = pgTable(
  'tombstones',
  {
    ownerId: uuid()
      .notNull()
      .references(...userReference),
    kind: text().$type<RecordKind>().notNull(),
    id: uuid().notNull(),
    versionVector: versionColumns.versionVector,
    updatedAt: isoTimestamp().notNull(),
    changeSequence: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.kind, table.id] }),
    index('tombstones_pull_index').on(table.ownerId, table.kind, table.changeSequence),
  ],
);

// Content has one row per id and locale. `document` is the reply body, as published.

export const courses = pgTable(
  'courses',
  {
    locale: text().notNull(),
    id: uuid().notNull(),
    sortIndex: integer().notNull(),
    published: boolean().notNull(),
    document: jsonb().$type<Course>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.locale, table.id] })],
);

export const lessons = pgTable(
  'lessons',
  {
    locale: text().notNull(),
    id: uuid().notNull(),
    courseId: uuid().notNull(),
    document: jsonb().$type<Lesson>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.locale, table.id] })],
);

export const challenges = pgTable(
  'challenges',
  {
    locale: text().notNull(),
    id: uuid().notNull(),
    sortIndex: integer().notNull(),
    document: jsonb().$type<Challenge>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.locale, table.id] })],
);
