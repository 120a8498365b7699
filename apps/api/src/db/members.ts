import type { Member, Page, PageQuery, Role } from '@ebbkey/shared';
import { and, eq, isNull, ne } from 'drizzle-orm';
import type { Queryable } from './database';
import { createKeyset } from './paging';
import { users } from './schema/users';
import { userColumns } from './users';

export async function listMembers(
  database: Queryable,
  orgId: string,
  pageQuery: PageQuery,
): Promise<Page<Member>> {
  const keyset = createKeyset(users.createdAt, users.id, pageQuery);
  const rows = await database
    .select({ ...userColumns, createdAt: users.createdAt })
    .from(users)
    .where(and(eq(users.orgId, orgId), keyset.condition))
    .orderBy(...keyset.order)
    .limit(keyset.rowLimit);
  return keyset.toPage(rows, (row) => [row.createdAt, row.id]);
}

/** Returns the distinct roles of the members other than `userId`. */
export async function findOtherRoles(
  database: Queryable,
  orgId: string,
  userId: string,
): Promise<Role[]> {
  const rows = await database
    .selectDistinct({ role: users.role })
    .from(users)
    .where(and(eq(users.orgId, orgId), ne(users.id, userId)));
  return rows.map((row) => row.role);
}

/** Returns `false` if the user is already in an organisation. */
export async function addMember(
  database: Queryable,
  userId: string,
  membership: { orgId: string; role: Role },
): Promise<boolean> {
  const { rowCount } = await database
    .update(users)
    .set(membership)
    .where(and(eq(users.id, userId), isNull(users.orgId)));
  return rowCount === 1;
}

export async function updateRole(database: Queryable, userId: string, role: Role): Promise<void> {
  await database.update(users).set({ role }).where(eq(users.id, userId));
}

export async function clearMembership(database: Queryable, userId: string): Promise<void> {
  await database.update(users).set({ orgId: null, role: 'member' }).where(eq(users.id, userId));
}
