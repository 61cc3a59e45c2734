import type { z } from "zod";
import { type Adapter, adapterSchema } from "@/domain/adapter/adapter";
import { type LogBatch, logBatchSchema } from "@/domain/adapterLog/logBatch";
import { type ClearRecord, clearRecordSchema } from "@/domain/clear/clearRecord";
import { type CodeScan, codeScanSchema } from "@/domain/codes/codeScan";
import { type FixCheck, fixCheckSchema } from "@/domain/fixCheck/fixCheck";
import { type SensorSelection, sensorSelectionSchema } from "@/domain/liveData/sensorSelection";
import { type KnownModules, knownModulesSchema } from "@/domain/modules/knownModules";
import { type ModuleScan, moduleScanSchema } from "@/domain/modules/moduleScan";
import {
	type Recording,
	type RecordingChunk,
	recordingChunkSchema,
	recordingSchema,
} from "@/domain/recording/recording";
import type { VehicleEvent } from "@/domain/scan/scan";
import { type SelfTestScan, selfTestScanSchema } from "@/domain/selfTests/selfTestScan";
import { type Settings, settingsSchema } from "@/domain/settings/settings";
import { type Vehicle, vehicleSchema } from "@/domain/vehicle/vehicle";
import { type SavedVehicleProfile, savedVehicleProfileSchema } from "@/domain/vehicle/vehicleProfile";
import type { RecordKey } from "./keyIndex";
import { createRepository, type Repository, type RepositoryDependencies } from "./repository";
import { addUnreadableScanFallback } from "./unreadableScan";

/** The owner of the records that belong to no vehicle. */
export const APP_OWNER_ID = "app";

const INDEX_DIGIT_COUNT = 10;

export interface Repositories {
	settings: Repository<Settings>;
	adapters: Repository<Adapter>;
	vehicles: Repository<Vehicle>;
	vehicleProfiles: Repository<SavedVehicleProfile>;
	codeScans: Repository<CodeScan>;
	clearRecords: Repository<ClearRecord>;
	fixChecks: Repository<FixCheck>;
	moduleScans: Repository<ModuleScan>;
	knownModules: Repository<KnownModules>;
	selfTestScans: Repository<SelfTestScan>;
	sensorSelections: Repository<SensorSelection>;
	recordings: Repository<Recording>;
	/** The sort key starts with the recording's ID. */
	recordingChunks: Repository<RecordingChunk>;
	logBatches: Repository<LogBatch>;
}

/** The key of a record of which its owner has at most one. */
function getSingletonKey(ownerId: string): RecordKey {
	return { ownerId, sortKey: "current" };
}

function getEventKey({ vehicleId, startedAt, id }: VehicleEvent): RecordKey {
	return { ownerId: vehicleId, sortKey: `${startedAt}_${id}` };
}

function getChunkKey({ vehicleId, recordingId, index }: RecordingChunk): RecordKey {
	return { ownerId: vehicleId, sortKey: `${recordingId}_${formatSortableIndex(index)}` };
}

function formatSortableIndex(index: number): string {
	return String(index).padStart(INDEX_DIGIT_COUNT, "0");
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
		codeScans: addUnreadableScanFallback(defineRepository("codeScan", codeScanSchema, getEventKey)),
		clearRecords: defineRepository("clearRecord", clearRecordSchema, getEventKey),
		fixChecks: defineRepository("fixCheck", fixCheckSchema, getEventKey),
		moduleScans: defineRepository("moduleScan", moduleScanSchema, getEventKey),
		knownModules: defineRepository("knownModules", knownModulesSchema, ({ ownerId }) => getSingletonKey(ownerId)),
		selfTestScans: defineRepository("selfTestScan", selfTestScanSchema, getEventKey),
		sensorSelections: defineRepository("sensorSelection", sensorSelectionSchema, ({ vehicleId }) =>
			getSingletonKey(vehicleId),
		),
		recordings: defineRepository("recording", recordingSchema, getEventKey),
		recordingChunks: createRepository(
			{ name: "recordingChunk", schema: recordingChunkSchema, getKey: getChunkKey, areKeysCached: false },
			dependencies,
		),
		logBatches: defineRepository("logBatch", logBatchSchema, ({ vehicleId, index }) => ({
			ownerId: vehicleId ?? APP_OWNER_ID,
			sortKey: formatSortableIndex(index),
		})),
	};
}
