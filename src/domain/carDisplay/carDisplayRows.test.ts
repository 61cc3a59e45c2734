import { loadCatalog } from "@/domain/catalog/catalog";
import { buildCodeScan, buildFreezeFrame, buildReading, buildVehicle } from "@/test/builders";
import { buildModuleCode, buildModuleReading, buildModuleResult, buildModuleScan } from "@/test/moduleBuilders";
import { buildCarDisplayRows } from "./carDisplayRows";

const catalog = loadCatalog();

const buildScan = (reading, overrides) => buildCodeScan({ reading: buildReading(reading), ...overrides });
const buildAbsScan = (module) =>
	buildModuleScan({ reading: buildModuleReading({ modules: [buildModuleResult(module)] }) });

const misfireScan = buildScan({ stored: ["P0171", "P0301"], frames: [buildFreezeFrame("P0301", 85)] });
const manyCodesScan = buildScan({ stored: ["P0301", "P0302", "P0303", "P0304", "P0305"] });
const interruptedScan = buildScan({ states: { pending: "notRead" } }, { status: "failed" });
const failingAbsScan = buildAbsScan({ codes: [buildModuleCode()] });

function getTextByTitle(overrides) {
	const preferences = { distanceUnit: "kilometres", temperatureUnit: "celsius" };
	const records = {
		vehicle: buildVehicle(),
		codeScans: [],
		moduleScans: [],
		latestClear: null,
		preferences,
		...overrides,
	};
	return Object.fromEntries(buildCarDisplayRows(records, catalog).map(({ title, text }) => [title, text]));
}

it.each([
	["no vehicle", { vehicle: null }],
	["no scan", {}],
	["no codes", { codeScans: [buildScan()] }],
	["many codes", { codeScans: [manyCodesScan], moduleScans: [failingAbsScan] }],
])("has the same six row titles with %s", (_description, records) => {
	expect(Object.keys(getTextByTitle(records))).toEqual([
		"Vehicle",
		"Engine",
		"Other systems",
		"Open engine codes",
		"Most urgent first",
		"Emissions test",
	]);
});

it("asks for a vehicle when there is none", () => {
	expect(getTextByTitle({ vehicle: null }).Vehicle).toBe("None yet · Add one on your phone when parked.");
});

it("reports no result for a vehicle that has not been scanned", () => {
	const [, ...resultTexts] = Object.values(getTextByTitle({}));

	expect(new Set(resultTexts)).toEqual(new Set(["Not scanned"]));
});

it("names the vehicle and the absolute scan time", () => {
	const scan = buildScan({}, { startedAt: new Date(2026, 2, 1, 9, 38).toISOString() });

	expect(getTextByTitle({ codeScans: [scan] }).Vehicle).toBe("Daily · Scanned 1 Mar 2026, 9:38");
});

it.each([
	["Engine", "Fix Now · Stop driving or get it seen today."],
	["Open engine codes", "2 codes · 1 Fix Now · 1 Fix Soon"],
	["Most urgent first", "P0301 Cylinder 1 misfire · P0171"],
	["Emissions test", expect.stringMatching(/^Would not pass · /)],
])("describes a misfiring car in the row %s", (title, expectedText) => {
	expect(getTextByTitle({ codeScans: [misfireScan] })[title]).toEqual(expectedText);
});

it("counts the codes that it does not list", () => {
	expect(getTextByTitle({ codeScans: [manyCodesScan] })["Most urgent first"]).toMatch(/P0303 · 2 more$/);
});

it.each(["Engine", "Open engine codes", "Most urgent first", "Emissions test"])(
	"reports the row %s as not known after an interrupted scan without codes",
	(title) => {
		expect(getTextByTitle({ codeScans: [interruptedScan] })[title]).toMatch(/^Not known/);
	},
);

it("keeps earlier codes open, as a lower bound, after an interrupted scan", () => {
	const textByTitle = getTextByTitle({ codeScans: [interruptedScan, misfireScan] });

	expect(textByTitle["Open engine codes"]).toMatch(/^At least 2 codes/);
});

it("reports the emissions test as not known after a clear that no scan followed", () => {
	const codeScans = [buildScan({}, { startedAt: "2026-03-01T09:00:00.000Z" })];

	const textByTitle = getTextByTitle({ codeScans, latestClear: { startedAt: "2026-03-01T09:01:00.000Z" } });

	expect(textByTitle["Emissions test"]).toMatch(/^Not known/);
});

it("gives no urgency to a code that is only permanent", () => {
	const textByTitle = getTextByTitle({ codeScans: [buildScan({ permanent: ["P0420"] })] });

	expect(textByTitle["Open engine codes"]).toBe("1 code · 1 awaiting retest");
});

it.each([
	[{ stored: ["P0171"] }, "Fix Soon · Book it in this week. A flashing or red light means stop."],
	[{ pending: ["P0171"] }, "Monitor · Watch it. A flashing or red light means stop."],
])("gives no reassurance that truncation could separate from its warning, for %j", (reading, expectedText) => {
	expect(getTextByTitle({ codeScans: [buildScan(reading)] }).Engine).toBe(expectedText);
});

it("names a failing module of a vehicle that has no engine scan", () => {
	expect(getTextByTitle({ moduleScans: [failingAbsScan] })["Other systems"]).toMatch(/^Failing: ABS and stability/);
});

it("names a system once when two of its modules are failing", () => {
	const modules = ["7D1", "7E7"].map((requestId) => buildModuleResult({ requestId, codes: [buildModuleCode()] }));
	const scan = buildModuleScan({ reading: buildModuleReading({ modules }) });

	expect(getTextByTitle({ moduleScans: [scan] })["Other systems"]).toMatch(/^Failing: ABS and stability · /);
});

it("keeps a failing module that a later scan could not read", () => {
	const textByTitle = getTextByTitle({ moduleScans: [buildAbsScan({ outcome: "noReply" }), failingAbsScan] });

	expect(textByTitle["Other systems"]).toMatch(/^Failing: ABS and stability/);
});

it("states how many systems were read before it reports no module codes", () => {
	expect(getTextByTitle({ moduleScans: [buildAbsScan()] })["Other systems"]).toMatch(/^1 of 7 read · No codes/);
});
