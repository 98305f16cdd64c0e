import type { User } from '@blinkbench/contracts/records';
import { eq, sql } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { prepareQuery } from '../db/prepared-query';
import { users } from '../db/schema';

/** The columns that may reach a reply. */
export const PUBLIC_USER_COLUMNS = {
  id: users.id,
  email: users.email,
  displayName: users.displayName,
  createdAt: users.createdAt,
  locale: users.locale,
};

type UserValues = Pick<typeof users.$inferInsert, 'email' | 'passwordHash' | 'displayName' | 'locale'>;

/** Returns undefined if the e-mail is taken. */
export async function insertUser(database: Queryable, values: UserValues): Promise<User | undefined> {
  const [user] = await database
    .insert(users)
    .values(values)
    .onConflictDoNothing({ target: users.email })
    .returning(PUBLIC_USER_COLUMNS);
  return user;
}

export async function findCredentials(
  database: Queryable,
  email: string,
): Promise<{ user: User; passwordHash: string } | undefined> {
  const [credentials] = await database
    .select({ user: PUBLIC_USER_COLUMNS, passwordHash: users.passwordHash })
    .from(users)
    .where(eq(users.email, email));
  return credentials;
}

/** Leaves a column as it is where its value is undefined. Returns undefined if the user does not exist. */
export async function updateUser(
  database: Queryable,
  userId: string,
  values: Partial<UserValues>,
): Promise<User | undefined> {
  const [user] = await database
    .update(users)
    .set({ ...values, id: userId })
    .where(eq(users.id, userId))
    .returning(PUBLIC_USER_COLUMNS);
  return user;
}

/** Foreign keys cascade to the user's records, tombstones and sessions. */
export async function deleteUser(database: Queryable, userId: string): Promise<void> {
  await database.delete(users).where(eq(users.id, userId));
}

// The sequence keeps up with the clock in ms, so a write after the restore of a backup passes every earlier cursor.
const updateChangeSequence = prepareQuery('update_change_sequence', (database) =>
  database
    .update(users)
    .set({ changeSequence: sql`greatest(${users.changeSequence} + 1, (extract(epoch from now()) * 1000)::bigint)` })
    .where(eq(users.id, sql.placeholder('userId')))
    .returning({ changeSequence: users.changeSequence }),
);

/**
 * Returns the user's next change sequence, or undefined if the user does not exist. The row stays locked until
 * `transaction` ends, so one user's writes commit in sequence order and none can appear behind a cursor.
 */
export async function incrementChangeSequence(transaction: Queryable, userId: string): Promise<number | undefined> {
  const [user] = await updateChangeSequence(transaction, { userId });
  return user?.changeSequence;
}
