import { buildKnownModules } from "@/domain/modules/knownModules";
import { buildModuleReading, buildModuleResult } from "@/test/moduleBuilders";
import { isPermittedRequestId } from "../elm327/allowlist";
import { MAKE_TABLES } from "./makeTables";
import { buildScanPlan, resolveMake } from "./scanPlan";

function buildPlan({ vinPattern = null, protocol = "6", ...options } = {}) {
	const ecus = [{ address: protocol === "6" ? "7E8" : "18DAF110", supportedPids: ["0D"] }];
	const defaults = { savedMake: "Hyundai", knownModules: null, mode: "automatic" };
	return buildScanPlan({ protocol, vinPattern, ecus }, { ...defaults, ...options });
}

function buildKnown(readingOverrides) {
	return buildKnownModules("5NPDH4AEG", buildModuleReading(readingOverrides));
}

it("has only permitted addresses in its tables", () => {
	const requestIds = MAKE_TABLES.flatMap(({ addresses }) => addresses.map(({ requestId }) => requestId));

	expect(requestIds.filter((requestId) => !isPermittedRequestId(requestId))).toEqual([]);
});

it.each([
	[" vw ", null, "Volkswagen"],
	["Hyundai", "JTDKN3DUA", "Toyota"],
	["Jeep", "1C4RJFAGJ", "Jeep"],
	["Kia", "ZZZ12345A", "Kia"],
])("resolves the saved make %j with VIN pattern %s to %s", (savedMake, vinPattern, expected) => {
	expect(resolveMake(savedMake, vinPattern)).toBe(expected);
});

it.each(["Volkswagen", "Audi", "skoda", "Seat"])("does not search a %s unless asked", (savedMake) => {
	expect(buildPlan({ savedMake }).search).toEqual({ state: "notRun" });
});

it.each([
	["6", "Hyundai", 224],
	["7", "Honda", 252],
])("on protocol %s searches every permitted address of a %s but the engine's", (protocol, savedMake, expectedCount) => {
	expect(buildPlan({ protocol, savedMake }).search.remainingRequestIds).toHaveLength(expectedCount);
});

it("searches other makes' addresses before the rest", () => {
	const requestIds = buildPlan().search.remainingRequestIds;

	expect(requestIds.indexOf("7B0")).toBeLessThan(requestIds.indexOf("702"));
});

it.each([
	[{ savedMake: "Chevy" }, "770"],
	[{ savedMake: "daewoo" }, "78F"],
	[{ savedMake: "Chevrolet", vinPattern: "JTDKN3DUA" }, "780"],
	[{ savedMake: "Toyota", vinPattern: "1GCEC14TX" }, "780"],
	[{ savedMake: "Toyota", vinPattern: "KL4CJASBF" }, "784"],
	[{ savedMake: "Citroen" }, "768"],
	[{ savedMake: "Nissan", vinPattern: "VR1JJEHZK" }, "796"],
	[{ savedMake: "Vauxhall" }, "796"],
	[{ savedMake: "Vauxhall" }, "77A"],
	[{ savedMake: "Fiat", vinPattern: "ZASFAKBNJ" }, "73E"],
])("for %j never uses %s", (options, excludedId) => {
	const { tableAddresses, search } = buildPlan(options);

	expect([...tableAddresses.map(({ requestId }) => requestId), ...search.remainingRequestIds]).not.toContain(
		excludedId,
	);
});

it("drops forbidden addresses from the remembered ones", () => {
	const search = { state: "partial", remainingRequestIds: ["7F1", "702"] };

	const plan = buildPlan({ knownModules: buildKnown({ search, modules: [buildModuleResult({ requestId: "7C0" })] }) });

	expect(plan).toMatchObject({ rememberedModules: [], search: { remainingRequestIds: ["702"] } });
});

it.each([
	["the user asks to", { knownModules: buildKnown(), mode: "search" }],
	["the last search found nothing", { knownModules: buildKnown({ modules: [] }) }],
	["the make has been corrected", { knownModules: buildKnown({ make: "Toyota" }) }],
])("searches again when %s", (_, options) => {
	expect(buildPlan(options).search.remainingRequestIds).toHaveLength(224);
});
