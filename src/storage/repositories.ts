import type { z } from "zod";
import { type Adapter, adapterSchema } from "@/domain/adapter/adapter";
import { type CodeScan, codeScanSchema } from "@/domain/codes/codeScan";
import type { VehicleEvent } from "@/domain/scan/scan";
import { type Settings, settingsSchema } from "@/domain/settings/settings";
import { type Vehicle, vehicleSchema } from "@/domain/vehicle/vehicle";
import { type SavedVehicleProfile, savedVehicleProfileSchema } from "@/domain/vehicle/vehicleProfile";
import type { RecordKey } from "./keyIndex";
import { createRepository, type Repository, type RepositoryDependencies } from "./repository";

/** The owner of the records that belong to no vehicle. */
export const APP_OWNER_ID = "app";

export interface Repositories {
	settings: Repository<Settings>;
	adapters: Repository<Adapter>;
	vehicles: Repository<Vehicle>;
	vehicleProfiles: Repository<SavedVehicleProfile>;
	codeScans: Repository<CodeScan>;
}

/** The key of a record of which its owner has at most one. */
function getSingletonKey(ownerId: string): RecordKey {
	return { ownerId, sortKey: "current" };
}

function getEventKey({ vehicleId, startedAt, id }: VehicleEvent): RecordKey {
	return { ownerId: vehicleId, sortKey: `${startedAt}_${id}` };
}

export function createRepositories(dependencies: RepositoryDependencies): Repositories {
	function defineRepository<Item>(
		name: string,
		schema: z.ZodType<Item>,
		getKey: (record: Item) => RecordKey,
	): Repository<Item> {
		return createRepository({ name, schema, getKey }, dependencies);
	}

	return {
		settings: defineRepository("settings", settingsSchema, () => getSingletonKey(APP_OWNER_ID)),
		adapters: defineRepository("adapter", adapterSchema, () => getSingletonKey(APP_OWNER_ID)),
		vehicles: defineRepository("vehicle", vehicleSchema, ({ id }) => getSingletonKey(id)),
		vehicleProfiles: defineRepository("vehicleProfile", savedVehicleProfileSchema, ({ vehicleId }) =>
			getSingletonKey(vehicleId),
		),
		codeScans: defineRepository("codeScan", codeScanSchema, getEventKey),
	};
}
