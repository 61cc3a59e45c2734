import fc from "fast-check";
import { buildKnownModules } from "@/domain/modules/knownModules";
import { buildCodeScan, buildVehicle } from "@/test/builders";
import { buildClearRecord, buildFixCheck } from "@/test/fixCheckBuilders";
import { buildModuleScan } from "@/test/moduleBuilders";
import { buildRecording, seedRecording } from "@/test/recordingBuilders";
import { buildSelfTestScan } from "@/test/selfTestBuilders";
import { createBackupText, createStorageFixture, restoreBackupText } from "@/test/storageFixture";
import { FUZZ_PARAMETERS } from "../runSize";
import { buildMutatedArbitrary } from "./mutations";

const STATUSES_WITHOUT_WRITE = ["empty", "wrongFile", "truncated", "newerVersion", "damaged", "nothingMissing"];
/** Matches a string, number, boolean or null that is not an object key. */
const JSON_VALUE = /("[^"]*"|[\w.-]+)(?=[,\]}])/g;

/** Returns a backup with one record of each type. */
function buildValidBackupText() {
	const { storage } = createStorageFixture();
	const vehicle = buildVehicle();
	const vehicleId = vehicle.id;
	const moduleScan = buildModuleScan({ vehicleId });
	storage.vehicles.save(vehicle);
	storage.codeScans.save(buildCodeScan({ vehicleId }));
	storage.clearRecords.save(buildClearRecord({ vehicleId }));
	storage.fixChecks.save(buildFixCheck({ vehicleId }));
	storage.moduleScans.save(moduleScan);
	storage.knownModules.save(buildKnownModules(vehicleId, moduleScan.reading));
	storage.selfTestScans.save(buildSelfTestScan({ vehicleId }));
	storage.sensorSelections.save({ vehicleId, pids: ["0C"] });
	storage.vehicleProfiles.save({ vehicleId, profile: { protocol: "6", vinPattern: null, ecus: [] } });
	seedRecording(storage, buildRecording({ vehicleId, durationMs: 200 }));
	return createBackupText(storage);
}

/** Replaces one value, so that the text stays valid JSON and reaches the record schemas. */
function buildChangedValueArbitrary(validText) {
	const matches = [...validText.matchAll(JSON_VALUE)];
	const valueArbitrary = fc.oneof(
		fc.json({ maxDepth: 1 }),
		fc.constantFrom("1e999", ...matches.map(([value]) => value)),
	);
	return fc
		.tuple(fc.noBias(fc.constantFrom(...matches)), valueArbitrary)
		.map(([match, value]) => validText.slice(0, match.index) + value + validText.slice(match.index + match[0].length));
}

it("restores any text, or refuses it with a reason and writes nothing", async () => {
	const validText = buildValidBackupText();
	const textArbitrary = fc.oneof(
		fc.oneof(fc.string({ unit: "binary" }), fc.json({ maxDepth: 1 })),
		buildMutatedArbitrary(validText.split(/(?=,)/), fc.string()).map((parts) => parts.join("")),
		buildChangedValueArbitrary(validText),
	);
	const property = fc.asyncProperty(textArbitrary, async (text) => {
		const { storage, getEntries } = createStorageFixture();

		const { status } = await restoreBackupText(storage, text);

		const hasWritten = Object.keys(getEntries()).length > 0;
		return hasWritten ? status === "restored" : STATUSES_WITHOUT_WRITE.includes(status);
	});

	await fc.assert(property, FUZZ_PARAMETERS);
});
