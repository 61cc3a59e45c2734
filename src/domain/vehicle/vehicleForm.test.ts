import { getFormErrors } from "@/lib/formErrors";
import { getInitialFormValues, vehicleFormSchema } from "./vehicleForm";

const NEXT_YEAR = new Date().getFullYear() + 1;

function parseForm(overrides) {
	const values = { ...getInitialFormValues(null, { regionCode: null }), year: "2010", make: "Ford", model: "Focus" };
	return vehicleFormSchema.safeParse({ ...values, ...overrides });
}

describe("vehicleFormSchema", () => {
	it.each([
		["other", "petrol", 1995, false],
		["other", "diesel", 1996, true],
		["eu", "petrol", 2000, false],
		["eu", "petrol", 2001, true],
		["eu", "hybrid", 2000, false],
		["eu", "diesel", 2003, false],
		["eu", "diesel", 2004, true],
		["other", "petrol", NEXT_YEAR, true],
		["other", "petrol", NEXT_YEAR + 1, false],
	])("in region %s, a %s car from %d is valid: %s", (region, fuel, year, isValid) => {
		expect(parseForm({ region, fuel, year: String(year) }).success).toBe(isValid);
	});

	it.each(["", "10", "2010.5", "2e3", "soon"])("asks for four digits when the year is %j", (year) => {
		expect(getFormErrors(parseForm({ year }).error).year).toMatch(/four digits/);
	});

	it("reports every invalid field at once", () => {
		const { error } = parseForm({ year: "", make: " ", model: "" });

		expect(Object.keys(getFormErrors(error)).sort()).toEqual(["make", "model", "year"]);
	});

	it("gives the same vehicle for input with stray spaces and lower case as for clean input", () => {
		expect(parseForm({ year: " 2010 ", make: " ford", model: "Focus " }).data).toEqual(parseForm({}).data);
	});

	it("keeps a make that is not in the suggestions", () => {
		expect(parseForm({ make: "Wiesmann" }).data.make).toBe("Wiesmann");
	});
});

describe("getInitialFormValues", () => {
	it.each([
		["DE", { region: "eu" }],
		["US", { region: "other", inspectionRules: "usFederal" }],
		["AU", { region: "other", inspectionRules: "general" }],
	])("for a phone in %s preselects %j", (regionCode, expectedValues) => {
		expect(getInitialFormValues(null, { regionCode })).toMatchObject(expectedValues);
	});
});
