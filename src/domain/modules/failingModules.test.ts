import { buildModuleCode, buildModuleReading, buildModuleResult, buildModuleScan } from "@/test/moduleBuilders";
import { isEveryModuleCurrent, listFailingModules } from "./failingModules";

const AIRBAG = buildModuleResult({ requestId: "7D2", system: "srs" });

function buildScan(modules, overrides) {
	return buildModuleScan({ reading: buildModuleReading({ modules }), ...overrides });
}

const FAILING_SCAN = buildScan([buildModuleResult({ codes: [buildModuleCode()] })]);

describe.each([
	["was cancelled before that module", buildScan([AIRBAG], { status: "cancelled" })],
	["found no module", buildScan([])],
	...["notChecked", "noReply", "refused", "incomplete"].map((outcome) => [
		`has the outcome ${outcome} for that module`,
		buildScan([AIRBAG, buildModuleResult({ outcome })]),
	]),
])("a later scan that %s", (_, laterScan) => {
	it("keeps a failing code open", () => {
		expect(listFailingModules([laterScan, FAILING_SCAN])).toMatchObject([{ scan: FAILING_SCAN }]);
	});

	it("does not make older scans irrelevant", () => {
		expect(isEveryModuleCurrent(laterScan)).toBe(false);
	});
});

it.each([[[]], [[buildModuleCode({ status: "storedOnly" })]]])(
	"closes a code when the module is read with %j",
	(codes) => {
		const laterScan = buildScan([buildModuleResult({ codes })], { status: "cancelled" });

		expect(listFailingModules([laterScan, FAILING_SCAN])).toEqual([]);
	},
);

it("needs no older scan for a module that has never been read", () => {
	const scan = buildScan([AIRBAG, buildModuleResult({ outcome: "refused", readRequest: null })]);

	expect(isEveryModuleCurrent(scan)).toBe(true);
});
