import { loadCatalog } from "./catalog";
import type { VehicleCriteria } from "./codeInfo";

const catalog = loadCatalog();

function listCauses(code: string, vehicle: VehicleCriteria = {}) {
	return catalog
		.findCode(code, vehicle)
		?.causes.map(({ text }) => text)
		.join("; ");
}

describe("findCode", () => {
	it("returns null for a code that the standard leaves undefined", () => {
		expect(catalog.findCode("P0000", {})).toBeNull();
	});

	it.each([
		["P0301", "fixSoon"],
		["P0312", "fixSoon"],
		["P0420", "monitor"],
		["P0524", "fixNow"],
	])("rates %s as %s", (code, expectedUrgency) => {
		expect(catalog.findCode(code, {})?.baseUrgency).toBe(expectedUrgency);
	});

	it.each([
		["P013B", "P013A"],
		["P014D", "P014C"],
		["P0621", "P2500"],
		["P0703", "P0571"],
		["P0BBE", "P0BBD"],
		["U0074", "U0075"],
		["U0442", "U0401"],
	])("rates %s like the equivalent fault %s", (code, equivalentCode) => {
		expect(catalog.findCode(code, {})).toMatchObject({
			baseUrgency: catalog.findCode(equivalentCode, {})?.baseUrgency,
		});
	});

	it.each(["P0093", "P0217", "P0522", "P0524", "P055F", "P0A7E", "P0AA6", "P240E"])(
		"marks %s as safety-critical",
		(code) => {
			expect(catalog.findCode(code, {})?.isSafetyCritical).toBe(true);
		},
	);
});

describe("composed entries", () => {
	it.each([
		["P010C", "Air flow sensor B signal low"],
		["P0207", "Cylinder 7 injector circuit broken"],
		["P0164", "Oxygen sensor signal high (bank 2, sensor 3)"],
		["P010F", "Air flow sensor signals A and B disagree"],
		["P072E", "Gearbox stuck in 3rd gear"],
		["U0169", "Lost contact with sunroof controller"],
	])("titles %s as %j", (code, expectedTitle) => {
		expect(catalog.findCode(code, {})?.title).toBe(expectedTitle);
	});

	it("explains a position in plain words", () => {
		expect(catalog.findCode("P0164", {})?.explanation).toContain(
			"Bank 2 is the side of the engine without cylinder 1.",
		);
	});

	it("lists dirt as a cause of an implausible reading", () => {
		expect(listCauses("P010B")).toMatch(/dirty/i);
	});

	it("does not list dirt as a cause of a wiring fault of the same sensor", () => {
		expect(listCauses("P010C")).not.toMatch(/dirty/i);
	});

	it("does not blame wiring for an overheated part", () => {
		expect(listCauses("P0A3C")).not.toMatch(/wir|connect/i);
	});

	it("points to the plug of a visible part for a wiring fault", () => {
		expect(catalog.findCode("P010C", {})?.firstCheck.text).toMatch(/loose plug.*air flow sensor/);
	});

	it("does not suggest a fluid level check for a wiring fault", () => {
		expect(catalog.findCode("P040C", {})?.firstCheck.text).not.toMatch(/level/);
	});

	it.each([
		["U025E", /brake pedal/],
		["U0134", /turn the wheel/],
		["U01BA", /parking brake/],
		["U0137", /Do not tow/],
	])("checks the affected safety function first for %s", (code, expectedPattern) => {
		expect(catalog.findCode(code, {})?.firstCheck.text).toMatch(expectedPattern);
	});

	it("files a sensor's lost communication under the network", () => {
		expect(catalog.findCode("U060F", {})?.system).toBe("network");
	});
});

describe("fuel filtering", () => {
	it("lists spark plugs for a petrol misfire", () => {
		expect(listCauses("P0301", { fuel: "petrol" })).toMatch(/spark plug/);
	});

	it("names the fuel of a cause when the vehicle is unknown", () => {
		expect(listCauses("P0300")).toMatch(/spark plugs \(petrol\).*injectors \(diesel\)/);
	});

	it("keeps a fire warning when the saved fuel is wrong", () => {
		expect(catalog.findCode("P20CF", { fuel: "petrol" })?.firstCheck.text).toMatch(/dry grass/);
	});

	it("questions the saved fuel for a part that such a vehicle lacks", () => {
		expect(catalog.findCode("P0679", { fuel: "petrol" })?.firstCheck.text).toMatch(/fuel type saved/);
	});
});

describe("manufacturer codes", () => {
	it("explains a code for the make that defines it", () => {
		expect(catalog.findCode("P1131", { make: " ford" })?.definingMake).toBe("Ford");
	});

	it.each([{}, { make: "Volvo" }])("leaves the code unrated for %j", (vehicle) => {
		expect(catalog.findCode("P1131", vehicle)).toBeNull();
	});
});

describe("overrides", () => {
	const cruze = { make: "Chevy", model: "Cruze LT", year: 2013, fuel: "petrol" } as const;

	it("replaces the general causes for the vehicle", () => {
		expect(listCauses("P0171", cruze)).not.toBe(listCauses("P0171", { fuel: "petrol" }));
	});

	it("reports that the advice is specific to the vehicle", () => {
		expect(catalog.findCode("P0171", cruze)?.override).toEqual({ urgency: "fixSoon", note: expect.any(String) });
	});

	it("leaves the vehicle's other codes general", () => {
		expect(catalog.findCode("U0169", cruze)?.override).toBeNull();
	});
});
