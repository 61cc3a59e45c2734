import { screen } from "@testing-library/react-native";
import { formatClipboardText, streamLogText } from "@/domain/adapterLog/logText";
import { diagnoseScan } from "@/domain/codes/diagnosis";
import { buildFailureReport, buildModuleScanDocument } from "@/domain/modules/moduleDocuments";
import { evaluateReadiness } from "@/domain/readiness/readiness";
import { buildReadinessDocument } from "@/domain/readiness/readinessDocument";
import { buildMechanicReport } from "@/domain/reports/mechanicReport";
import { buildCodeScanDocument } from "@/domain/reports/reportDocuments";
import { renderReportHtml } from "@/domain/reports/reportHtml";
import { buildUsedCarDocument } from "@/domain/usedCar/usedCarDocument";
import { createBackup } from "@/storage/backup/createBackup";
import { createCodeScanStore } from "@/stores/scans/codeScanStore";
import { createModuleScanStore } from "@/stores/scans/moduleScanStore";
import { SCENARIOS } from "../../../dev/simulator/scenarios/scenarios";
import { listLogLines } from "../adapterLogBuilders";
import { openModules, runModuleScan } from "../moduleScreenDriver";
import { pressButton, renderApp } from "../renderApp";
import { settleWithFakeTimers } from "../settleWithFakeTimers";
import { createTestContext } from "../testContext";

/** Times and record IDs, whose digits could match a piece of the serial number by chance. */
const VARYING_VALUES = /"timestampMs":\d+|\d{4}-\d\d-\d\d[T ][\d:.]+|[\da-f]{8}-[\da-f-]{27}/g;

/**
 * Returns the pieces of the VIN's serial part that `text` contains, with or without spaces. In hexadecimal it looks
 * for any three consecutive characters, so that a frame boundary cannot hide them.
 */
function findSerialPieces(text, vin) {
	const serial = vin.slice(10);
	const hexPieces = [0, 1, 2, 3, 4].map((index) => Buffer.from(serial.slice(index, index + 3)).toString("hex"));
	const compactText = text.replace(VARYING_VALUES, "|").replaceAll(" ", "").toLowerCase();
	return [serial.slice(1), ...hexPieces].filter((piece) => compactText.includes(piece));
}

/** Runs an engine scan and a module scan with the adapter log on, and flushes the log. */
async function scanVehicle(scenario, fault) {
	const { context, vehicle, simulator, keyValueStore } = createTestContext({ scenario });
	let adapterOutput = "";
	simulator.onOutput((text) => {
		adapterOutput += text;
	});
	if (fault) simulator.injectFault({ ...fault, commandPattern: /^0902/ });
	await settleWithFakeTimers(createCodeScanStore(context, "codes").startScan(vehicle.id));
	const { scan } = await settleWithFakeTimers(createModuleScanStore(context, { mode: "search" }).startScan(vehicle.id));
	context.adapterLog.flushLog();
	return { context, keyValueStore, scan, adapterOutput };
}

/** The app's other exports are pure functions of records that the backup contains. */
function listExports({ storage, catalog, settingsStore }, scan) {
	const vehicle = storage.vehicles.findLatest(scan.vehicleId);
	const codeScan = storage.codeScans.findLatest(vehicle.id);
	const settings = settingsStore.getState();
	const logLines = listLogLines(storage);
	const diagnosis = diagnoseScan(codeScan, catalog, vehicle);
	const readiness = evaluateReadiness(codeScan, vehicle);
	return [
		renderReportHtml(
			buildMechanicReport({ vehicle, diagnosis, readiness, moduleScans: [scan], preferences: settings }),
		),
		...Object.values(buildCodeScanDocument(diagnosis, vehicle, settings)),
		...Object.values(buildFailureReport(scan, vehicle)),
		...Object.values(buildModuleScanDocument(scan, vehicle)),
		...Object.values(buildReadinessDocument(readiness, vehicle, settings, diagnosis.codes)),
		...Object.values(buildUsedCarDocument(diagnosis, vehicle, settings)),
		[...streamLogText(logLines)].join(""),
		formatClipboardText(logLines),
		createBackup(storage, new Date()).chunks.join(""),
	];
}

describe("acceptance check 9", () => {
	it.each([
		["misfire", "5NPDH4AEG"],
		["kwp", "KNDJF7245"],
	])("previews the failure report of %s with the nine characters %s", async (scenario, vinPattern) => {
		await renderApp({ scenario });
		await openModules();
		await runModuleScan();

		await pressButton("Send report");

		expect(screen.getByText(new RegExp(`VIN pattern: ${vinPattern}\\s`))).toBeOnTheScreen();
	});

	describe.each([
		{ title: "11-bit CAN", scenario: "misfire" },
		{ title: "29-bit CAN", scenario: "two-ecu-29bit" },
		{ title: "CAN with spaces", scenario: "defective-clone" },
		{ title: "K-line", scenario: "kwp" },
		{ title: "J1850", scenario: "j1850-vpw" },
		{ title: "CAN with a late VIN", scenario: "misfire", fault: { kind: "late", delayMs: 4500 } },
		{ title: "K-line with a late VIN", scenario: "kwp", fault: { kind: "late", delayMs: 11_500 } },
		{ title: "CAN with a duplicated VIN", scenario: "misfire", fault: { kind: "duplicated" } },
		{ title: "CAN with a truncated VIN", scenario: "misfire", fault: { kind: "truncated", keptLength: 55 } },
	])("on $title", ({ scenario, fault }) => {
		const { vin } = SCENARIOS[scenario];
		let result = null;

		beforeAll(async () => {
			result = await scanVehicle(scenario, fault);
		});

		it("finds the serial part in the adapter's own output", () => {
			expect(findSerialPieces(result.adapterOutput, vin)).not.toEqual([]);
		});

		it("has the VIN request in the saved log", () => {
			expect(listLogLines(result.context.storage).map(({ text }) => text)).toContain("0902");
		});

		it("keeps the serial part out of all storage", () => {
			const { keyValueStore } = result;

			const entries = keyValueStore.getAllKeys().map((key) => `${key}=${keyValueStore.getString(key)}`);

			expect(findSerialPieces(entries.join("\n"), vin)).toEqual([]);
		});

		it("keeps the serial part out of every export", () => {
			expect(findSerialPieces(listExports(result.context, result.scan).join("\n"), vin)).toEqual([]);
		});
	});
});
