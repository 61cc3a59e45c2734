import { loadCatalog } from "./catalog";
import type { VehicleCriteria } from "./codeInfo";
import searchVocabulary from "./data/searchVocabulary.json";
import { MAX_RESULT_COUNT } from "./search";

const catalog = loadCatalog();

function searchCodes(query: string, vehicle: VehicleCriteria = {}) {
	return catalog.searchCodes(query, vehicle).map(({ code }) => code);
}

describe("searchCodes", () => {
	it.each(["p0301", " P 0301", "PO301", "0301", "301", "P0301-00", "P0301 misfire Honda"])(
		"finds only P0301 for %j",
		(query) => {
			expect(searchCodes(query)).toEqual(["P0301"]);
		},
	);

	it("lists pasted codes in their order", () => {
		expect(searchCodes("P0420, p0171; U0100")).toEqual(["P0420", "P0171", "U0100"]);
	});

	it("lists the codes that start with a prefix", () => {
		expect(searchCodes("p031").sort().slice(0, 3)).toEqual(["P0310", "P0311", "P0312"]);
	});

	it.each([
		["gas cap", "P0457"],
		[" Gas  cap.", "P0457"],
		["misfire", "P0300"],
		["misf", "P0300"],
		["spark plugs", "P0300"],
		["o2", "P0135"],
		["MAF", "P0101"],
		["dpf", "P2002"],
		["cat", "P0420"],
		["transmission", "P0700"],
		["system too lean", "P0171"],
		["O2 Sensor Circuit Low Voltage Bank 1 Sensor 1", "P0131"],
		["cylinder 11 misfire", "P0311"],
		["shift solenoid c", "P0760"],
		["sunroof", "U0169"],
		["my car is shaking", "P0300"],
		["check engine light flashing", "P0300"],
		["smells like gas", "P0455"],
		["failed smog", "P0420"],
		["no heat", "P0128"],
		["purge solenoid", "P0443"],
		["lock-up clutch stuck on", "P0742"],
	])("ranks first for %j: %s", (query, expectedCode) => {
		expect(searchCodes(query)[0]).toBe(expectedCode);
	});

	it("finds codes by their causes", () => {
		expect(searchCodes("gas cap").slice(0, 4)).toEqual(expect.arrayContaining(["P0442", "P0455", "P0456"]));
	});

	it("matches a number as a whole word", () => {
		expect(searchCodes("misfire cylinder 1")).not.toContain("P0312");
	});

	it("does not take sensor 2 for bank 2", () => {
		expect(searchCodes("o2 heater bank 2")).not.toContain("P0141");
	});

	it.each(["", "  ", "(*", "zzzz"])("finds nothing for %j", (query) => {
		expect(searchCodes(query)).toEqual([]);
	});

	it("returns at most MAX_RESULT_COUNT codes", () => {
		expect(searchCodes("sensor")).toHaveLength(MAX_RESULT_COUNT);
	});

	it("finds a manufacturer code for its make", () => {
		expect(catalog.searchCodes("P1131", { make: "Ford" })).toMatchObject([{ code: "P1131", definingMake: "Ford" }]);
	});

	it("hides a manufacturer code from another make", () => {
		expect(searchCodes("P1131", { make: "Volvo" })).toEqual([]);
	});

	it("shows the same title and urgency as the code's page", () => {
		const codeInfo = catalog.findCode("P0164", {});

		expect(catalog.searchCodes("P0164", {})).toMatchObject([
			{ title: codeInfo?.title, urgency: codeInfo?.baseUrgency },
		]);
	});

	it("has a result for every synonym", () => {
		const synonyms = Object.values(searchVocabulary.synonyms).flat();

		expect(synonyms.filter((synonym) => searchCodes(synonym).length === 0)).toEqual([]);
	});
});
