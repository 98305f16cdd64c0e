import { RECORD_KINDS, type RecordKind } from '@blinkbench/contracts/records';
import type { Queryable } from './database';

interface PreparableQuery<Result> {
  prepare(name: string): { execute(values: Record<string, unknown>): Promise<Result> };
}

/**
 * Returns a function that executes the query with `values` for its placeholders. Drizzle builds the SQL, and PostgreSQL
 * parses it, once per connection. `name` must be unique.
 */
export function prepareQuery<Result>(
  name: string,
  buildQuery: (database: Queryable) => PreparableQuery<Result>,
): (database: Queryable, values: object) => Promise<Result> {
  const queries = new WeakMap<Queryable, ReturnType<PreparableQuery<Result>['prepare']>>();
  return (database, values) => {
    const query = queries.get(database) ?? buildQuery(database).prepare(name);
    queries.set(database, query);
    return query.execute({ ...values });
  };
}

/** As `prepareQuery`, with one query for each kind of record. The fields of `scope` are placeholder values too. */
export function prepareQueryByKind<Result>(
  name: string,
  buildQuery: (database: Queryable, kind: RecordKind) => PreparableQuery<Result>,
): (database: Queryable, scope: { kind: RecordKind }, values?: object) => Promise<Result> {
  const queries = RECORD_KINDS.map((kind) => prepareQuery(`${name}_${kind}`, (database) => buildQuery(database, kind)));
  return (database, scope, values) => queries[RECORD_KINDS.indexOf(scope.kind)](database, { ...values, ...scope });
}
