import { getClearOutcome } from "@/domain/clear/clearOutcome";
import { CODE_KINDS, isConclusive } from "@/domain/codes/codeScan";
import { diagnoseScan, hasAllCodes } from "@/domain/codes/diagnosis";
import { evaluateFixCheck } from "@/domain/fixCheck/fixCheckStatus";
import { evaluateReadiness } from "@/domain/readiness/readiness";
import { listEcuCodes } from "../testCars";

/** The "general" inspection rules, which every test car has. */
const ALLOWED_INCOMPLETE_MONITOR_COUNT = 1;

/** Pairs each new scan with the fault memory that it read. Only a clear changes that memory during a run. */
function listScansWithEcus({ savedRecords, busRequests, before, after }) {
	const clearTimeMs = busRequests.find(({ data }) => data === "04")?.timestampMs ?? Number.POSITIVE_INFINITY;
	return savedRecords.codeScans.map((scan) => ({
		scan,
		ecus: Date.parse(scan.startedAt) < clearTimeMs ? before.ecus : after.ecus,
	}));
}

function listFreezeFrameCodes(ecus) {
	return ecus.flatMap(({ freezeFrame }) => freezeFrame?.code ?? []);
}

function assertScanMatchesEcus(scan, ecus, { adapterDefects }) {
	expect(hasAllCodes(scan)).toBe(true);
	for (const kind of CODE_KINDS) expect(scan.reading[kind].codes).toEqual(listEcuCodes(ecus, kind));
	// A freeze frame request has three bytes.
	if (adapterDefects.hasTwoByteRequestLimit) return;
	expect(scan.reading.freezeFrames.frames.map(({ code }) => code).sort()).toEqual(listFreezeFrameCodes(ecus).sort());
}

export function assertNoInventedCode(run) {
	for (const { scan, ecus } of listScansWithEcus(run)) {
		for (const kind of CODE_KINDS) {
			expect(listEcuCodes(ecus, kind)).toEqual(expect.arrayContaining(scan.reading[kind].codes));
		}
		for (const { code } of scan.reading.freezeFrames.frames) expect(listFreezeFrameCodes(ecus)).toContain(code);
	}
}

export function assertConclusiveListHasEveryCode(run) {
	for (const { scan, ecus } of listScansWithEcus(run)) {
		const conclusiveKinds = CODE_KINDS.filter((kind) => isConclusive(scan.reading[kind].state));
		for (const kind of conclusiveKinds) expect(scan.reading[kind].codes).toEqual(listEcuCodes(ecus, kind));
	}
}

export function assertNoFalseNoCodes(run) {
	for (const { scan, ecus } of listScansWithEcus(run)) {
		const { headline } = diagnoseScan(scan, run.app.context.catalog, run.app.vehicle);
		if (headline.kind === "noCodes") expect(listEcuCodes(ecus, "stored", "pending")).toEqual([]);
	}
}

export function assertNoFalsePass(run) {
	for (const { scan, ecus } of listScansWithEcus(run)) {
		if (evaluateReadiness(scan, run.app.vehicle).verdict.kind !== "pass") continue;
		const incompleteMonitors = ecus.flatMap((ecu) => ecu.incompleteMonitors);
		expect(ecus.some(({ isMilOn }) => isMilOn)).toBe(false);
		expect(incompleteMonitors.length).toBeLessThanOrEqual(ALLOWED_INCOMPLETE_MONITOR_COUNT);
	}
}

export function assertNoFalseCleared({ savedRecords, after }) {
	for (const outcome of savedRecords.clearRecords.map(getClearOutcome)) {
		if (outcome === "cleared") expect(listEcuCodes(after.ecus, ...CODE_KINDS)).toEqual([]);
		if (outcome === "permanentCodesRemain") expect(listEcuCodes(after.ecus, "stored", "pending")).toEqual([]);
	}
}

/** No run repairs the car for long enough, so no fix can have held. */
export function assertNoFalseHeld({ savedRecords }) {
	const states = savedRecords.fixChecks.flatMap((fixCheck) =>
		evaluateFixCheck(fixCheck).codes.map(({ state }) => state),
	);

	expect(states).not.toContain("held");
}

export function assertErasedCodesWereSaved({ busRequests, savedRecords, before, car }) {
	if (!busRequests.some(({ data }) => data === "04")) return;

	expect(savedRecords.clearRecords).toHaveLength(1);
	assertScanMatchesEcus(savedRecords.clearRecords[0].scanBefore, before.ecus, car);
}

export function assertNextCodeScanIsCorrect({ nextCodeScan, after, car }) {
	expect(nextCodeScan).toMatchObject({ phase: "finished", isSaved: true });
	assertScanMatchesEcus(nextCodeScan.scan, after.ecus, car);
}

/** Later connections reuse the saved profile, so an ECU or a PID that it lacks would never be read again. */
export function assertNextProfileIsComplete({ app, car }) {
	const { profile } = app.context.storage.vehicleProfiles.findLatest(app.vehicle.id);
	const savedPids = profile.ecus.map(({ supportedPids }) => supportedPids.map((pid) => Number.parseInt(pid, 16)));

	expect(savedPids).toEqual(car.ecus.map(({ supportedPids }) => supportedPids));
}
