import { buildCodeScan, buildFreezeFrame, buildReading } from "../../src/test/builders";
import { buildClearRecord, buildFixCheck } from "../../src/test/fixCheckBuilders";
import { buildModuleCode, buildModuleReading, buildModuleResult, buildModuleScan } from "../../src/test/moduleBuilders";
import { buildRecording, seedRecording } from "../../src/test/recordingBuilders";
import { buildSelfTestScan } from "../../src/test/selfTestBuilders";
import { test } from "../support/app";

const DAY_MS = 86_400_000;

function seedHistory(storage, { id: vehicleId }) {
	const buildEvent = (ageInDays) => ({ vehicleId, startedAt: new Date(Date.now() - ageInDays * DAY_MS).toISOString() });
	const misfireReading = buildReading({ stored: ["P0301", "P0171"], frames: [buildFreezeFrame("P0301", 85)] });
	const moduleReading = buildModuleReading({ modules: [buildModuleResult({ codes: [buildModuleCode()] })] });

	storage.codeScans.save(buildCodeScan({ ...buildEvent(40), type: "usedCar" }));
	storage.selfTestScans.save({ ...buildSelfTestScan(), ...buildEvent(35) });
	storage.moduleScans.save(buildModuleScan({ ...buildEvent(34), reading: moduleReading }));
	storage.codeScans.save(buildCodeScan({ ...buildEvent(5), reading: misfireReading }));
	storage.clearRecords.save(buildClearRecord(buildEvent(4)));
	storage.fixChecks.save({ ...buildFixCheck(), ...buildEvent(4) });
	storage.codeScans.save(buildCodeScan({ ...buildEvent(3), status: "failed", failure: "connectionLost" }));
	seedRecording(storage, buildRecording(buildEvent(2)));
	storage.codeScans.save(buildCodeScan(buildEvent(1)));
	storage.codeScans.save(buildCodeScan({ ...buildEvent(0), type: "readiness" }));
}

test("an empty history", async ({ app }) => {
	await app.launchApp({ scenario: "misfire" });
	await app.pressButton("Daily");
	await app.pressButton("History");
	await app.saveScreenshot("history-empty");
});

test("a history with every kind of entry", async ({ app }) => {
	await app.launchApp({ scenario: "misfire", seed: seedHistory });
	await app.pressButton("Daily");
	await app.pressButton("History");
	await app.saveScreenshot("history");
	await app.saveFullScreenshot("history-full");

	await app.selectOption("Codes");
	await app.pressButton("Export or delete: 2 codes");
	await app.saveScreenshot("history-entry-menu");

	await app.pressButton("Export text");
	await app.saveScreenshot("text-export");
});

test("the report for the mechanic", async ({ app, page, context }) => {
	await app.launchApp({ scenario: "misfire", seed: seedHistory });
	await app.pressButton("Daily");
	await app.pressButton("Scan now");
	await app.pressButton("Report for the mechanic");
	await app.saveScreenshot("report-preview");
	await app.saveFullScreenshot("report-preview-full");

	await app.pressButton("Share PDF");
	await page.waitForFunction(() => globalThis.fakeControls.getSharedFiles().length > 0);
	const pdfPage = await context.newPage();
	await pdfPage.setContent(await app.runWithControls((controls) => controls.getSharedFiles()[0].content));
	await pdfPage.pdf({ path: "screenshots/report.pdf" });
});
