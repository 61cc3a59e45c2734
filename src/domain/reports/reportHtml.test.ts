import { loadCatalog } from "@/domain/catalog/catalog";
import { diagnoseScan } from "@/domain/codes/diagnosis";
import { evaluateReadiness } from "@/domain/readiness/readiness";
import { buildCodeScan, buildFreezeFrame, buildReading, buildVehicle } from "@/test/builders";
import { buildModuleCode, buildModuleReading, buildModuleResult, buildModuleScan } from "@/test/moduleBuilders";
import { METRIC_UNITS, US_UNITS } from "@/test/unitPreferences";
import { buildMechanicReport } from "./mechanicReport";
import { renderReportHtml } from "./reportHtml";

const MISFIRE_SCAN = buildCodeScan({
	reading: buildReading({ stored: ["P0301"], frames: [buildFreezeFrame("P0301", 85)] }),
});

const catalog = loadCatalog();

function renderReport({
	vehicle = buildVehicle(),
	scan = MISFIRE_SCAN,
	moduleScans = [],
	preferences = METRIC_UNITS,
} = {}) {
	const diagnosis = diagnoseScan(scan, catalog, vehicle);
	const readiness = evaluateReadiness(scan, vehicle);
	return renderReportHtml(buildMechanicReport({ vehicle, diagnosis, readiness, moduleScans, preferences }));
}

it.each([
	["the vehicle", "2016 Hyundai Elantra"],
	["each code", "P0301 · Cylinder 1 misfire"],
	["the urgency", "Fix Now"],
	["the freeze frame", "85 %"],
	["the readiness verdict", "Would not pass"],
])("shows %s", (_, expectedText) => {
	expect(renderReport()).toContain(expectedText);
});

it("dates the module results", () => {
	const moduleScan = buildModuleScan({ startedAt: new Date(2026, 10, 3, 9, 30).toISOString() });

	expect(renderReport({ moduleScans: [moduleScan] })).toContain("Read 3 Nov 2026, 9:30.");
});

it("lists and dates the failing code of a module that no longer replies", () => {
	const buildScan = (day, module) =>
		buildModuleScan({
			startedAt: new Date(2026, 10, day, 9, 30).toISOString(),
			reading: buildModuleReading({ modules: [buildModuleResult(module)] }),
		});
	const moduleScans = [buildScan(5, { outcome: "noReply" }), buildScan(3, { codes: [buildModuleCode()] })];

	expect(renderReport({ moduleScans })).toMatch(/failing in an earlier scan.*3 Nov 2026, 9:30.*C1206/s);
});

it("says when the modules have not been read", () => {
	expect(renderReport()).toContain("have not been read");
});

it("names a list that a partial scan did not read", () => {
	const scan = buildCodeScan({ status: "failed", reading: buildReading({ states: { pending: "notRead" } }) });

	expect(renderReport({ scan })).toContain("Pending codes: not fully read.");
});

it("uses the user's units", () => {
	expect(renderReport({ preferences: US_UNITS })).toContain("746 mi");
});

it.each([
	["<b>x</b>", "&lt;b&gt;x&lt;/b&gt;"],
	["&lt;", "&amp;lt;"],
	["Škoda 🚗", "Škoda 🚗"],
	["{{title}} $t(common.back)", "{{title}} $t(common.back)"],
])("keeps the nickname %s as text", (nickname, expectedHtml) => {
	expect(renderReport({ vehicle: buildVehicle({ nickname }) })).toContain(`<p>${expectedHtml} · `);
});

it("refers to no external resource", () => {
	expect(renderReport()).not.toMatch(/https?:|url\(|src=|href=|@import/);
});
