import { randomUUID } from 'node:crypto';
import { applyEdit } from '@lorrybook/domain/api/edits';
import type { Page } from '@lorrybook/domain/api/paging';
import { found, Refusal } from '@lorrybook/domain/api/problem';
import { tidyPlate } from '@lorrybook/domain/india/plate';
import type { Crew } from '@lorrybook/domain/trips/input';
import {
  type NewVehicle,
  type Vehicle,
  type VehicleEdit,
  type VehicleQuery,
  vehicleSchema,
} from '@lorrybook/domain/vehicles/calls';
import { and, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import { readMember } from '../company/members';
import { lockRow } from '../db/lock-row';
import { anyContains } from '../db/matching';
import { keyset } from '../db/paging';
import { members } from '../db/schema/company';
import { vehicles } from '../db/schema/vehicles';
import type { Work } from '../db/work';

function selectVehicles({ tx }: Work, where: SQL | undefined) {
  return tx
    .select({
      ...getTableColumns(vehicles),
      usualDriverName: members.name,
      hasTracker: sql<boolean>`${vehicles.trackerHash} is not null`,
    })
    .from(vehicles)
    .leftJoin(members, and(eq(members.id, vehicles.usualDriverId), members.active))
    .where(where);
}

export async function listVehicles(
  work: Work,
  query: VehicleQuery
): Promise<Page<Vehicle>> {
  const { usedAt, vehicleNo } = vehicles;
  const keys = query.recent
    ? keyset(query, { usedAt, vehicleNo }, 'desc')
    : keyset(query, { vehicleNo }, 'asc');
  const matches = anyContains(query.q && tidyPlate(query.q), vehicleNo);
  const rows = await selectVehicles(work, and(keys.after, matches))
    .orderBy(...keys.order)
    .limit(keys.limit);
  return keys.page(rows);
}

export async function readVehicle(work: Work, id: string): Promise<Vehicle> {
  const [vehicle] = await selectVehicles(work, eq(vehicles.id, id));
  return found(vehicle, 'Vehicle');
}

export async function addVehicle(work: Work, vehicle: NewVehicle): Promise<void> {
  if (vehicle.usualDriverId) await readMember(work, vehicle.usualDriverId);
  const [added] = await work.tx
    .insert(vehicles)
    .values({ ...vehicle, usedAt: work.now })
    .onConflictDoNothing({ target: [vehicles.companyId, vehicles.vehicleNo] })
    .returning({ id: vehicles.id });
  if (added) return work.announce({ topic: 'vehicle', id: added.id });
  const [twin] = await selectVehicles(work, eq(vehicles.vehicleNo, vehicle.vehicleNo));
  const message = `${vehicle.vehicleNo} is on the register already`;
  throw new Refusal(409, 'vehicle_exists', `${message}.`, {
    errors: [{ path: 'vehicleNo', message }],
    stored: vehicleSchema.parse(twin),
  });
}

export async function saveVehicle(
  work: Work,
  id: string,
  changes: Partial<typeof vehicles.$inferInsert>
): Promise<Vehicle> {
  await work.tx
    .update(vehicles)
    .set({ ...changes, id })
    .where(eq(vehicles.id, id));
  work.announce({ topic: 'vehicle', id });
  return readVehicle(work, id);
}

export async function updateVehicle(
  work: Work,
  id: string,
  edit: VehicleEdit
): Promise<Vehicle> {
  const changes = applyEdit(await lockRow(work, vehicles, id, 'Vehicle'), edit);
  if (changes.usualDriverId) await readMember(work, changes.usualDriverId);
  return saveVehicle(work, id, changes);
}

export async function removeVehicle(work: Work, id: string): Promise<void> {
  await lockRow(work, vehicles, id, 'Vehicle');
  await work.tx.delete(vehicles).where(eq(vehicles.id, id));
  work.announce({ topic: 'vehicle', id });
}

/** A trip adds its vehicle, or fills in what the register lacks. It changes nothing there. */
export async function noteVehicle(work: Work, crew: Crew): Promise<void> {
  const noted = await work.tx
    .insert(vehicles)
    .values({
      id: randomUUID(),
      vehicleNo: crew.vehicleNo,
      capacityKg: crew.capacityKg,
      usualDriverId: crew.hiredDriverName ? null : crew.driverMemberId,
      usedAt: work.now,
    })
    .onConflictDoUpdate({
      target: [vehicles.companyId, vehicles.vehicleNo],
      set: {
        usedAt: work.now,
        capacityKg: sql`coalesce(${vehicles.capacityKg}, excluded.capacity_kg)`,
        usualDriverId: sql`coalesce(${vehicles.usualDriverId}, excluded.usual_driver_id)`,
      },
    })
    .returning({ id: vehicles.id });
  for (const { id } of noted) work.announce({ topic: 'vehicle', id });
}
