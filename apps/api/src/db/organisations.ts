import type { Organisation, Policy } from '@ebbkey/shared';
import { eq } from 'drizzle-orm';
import type { Queryable } from './database';
import { organisations } from './schema/organisations';

export async function findOrganisation(
  database: Queryable,
  id: string,
): Promise<Organisation | null> {
  const [organisation] = await database
    .select()
    .from(organisations)
    .where(eq(organisations.id, id));
  return organisation ?? null;
}

/** Waits for other transactions that called this function, but blocks no foreign key check. */
export async function lockOrganisation(
  transaction: Queryable,
  id: string,
): Promise<Organisation | null> {
  const [organisation] = await transaction
    .select()
    .from(organisations)
    .where(eq(organisations.id, id))
    .for('no key update');
  return organisation ?? null;
}

export async function insertOrganisation(
  database: Queryable,
  organisation: Organisation,
  now: Date,
): Promise<void> {
  await database.insert(organisations).values({ ...organisation, createdAt: now });
}

export async function updatePolicy(database: Queryable, id: string, policy: Policy): Promise<void> {
  await database.update(organisations).set({ policy }).where(eq(organisations.id, id));
}

export async function deleteOrganisation(database: Queryable, id: string): Promise<void> {
  await database.delete(organisations).where(eq(organisations.id, id));
}
