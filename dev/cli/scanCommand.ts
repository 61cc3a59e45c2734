import { getConnectionFailure } from "@/domain/adapter/connectionFailure";
import { loadCatalog } from "@/domain/catalog/catalog";
import { type CodeReading, EMPTY_CODE_READING } from "@/domain/codes/codeScan";
import { rateCodes } from "@/domain/codes/ratedCode";
import type { VehicleProfile } from "@/domain/vehicle/vehicleProfile";
import { readCodes } from "@/obd/j1979/codeReader";
import { parseOptions } from "./options";
import { endpointSchema, runWithSession } from "./tcpSession";

/** A scan that fails still prints what it had read. */
export async function runScanCommand(args: string[]): Promise<void> {
	const endpoint = parseOptions(args, endpointSchema);
	let profile: VehicleProfile | null = null;
	let reading = EMPTY_CODE_READING;
	const onProgress = (partial: CodeReading): void => {
		reading = partial;
	};
	try {
		await runWithSession(endpoint, (session) => {
			profile = session.profile;
			return readCodes(session, { onProgress });
		});
	} catch (error) {
		const failure = getConnectionFailure(error);
		console.log(JSON.stringify({ status: "failed", failure, ...summarizeScan(profile, reading) }));
		throw error;
	}
	const { emissionsStatus, stored, pending, permanent } = reading;
	const isIncomplete = [emissionsStatus, stored, pending, permanent].some(({ state }) => state === "incomplete");
	console.log(JSON.stringify({ status: isIncomplete ? "incomplete" : "complete", ...summarizeScan(profile, reading) }));
}

function summarizeScan(profile: VehicleProfile | null, reading: CodeReading): object {
	const { monitorStatus } = reading.emissionsStatus;
	return {
		protocol: profile?.protocol ?? null,
		vinPattern: profile?.vinPattern ?? null,
		milOn: monitorStatus?.milOn ?? null,
		monitors: monitorStatus?.monitors ?? null,
		codes: rateCodes(reading, loadCatalog(), {}).flatMap(({ code, kinds, urgency }) =>
			kinds.map((kind) => ({ code, kind, urgency })),
		),
		readStates: Object.fromEntries(Object.entries(reading).map(([field, { state }]) => [field, state])),
	};
}
