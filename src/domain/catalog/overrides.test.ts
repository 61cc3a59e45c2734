import type { Override } from "./catalogSchema";
import { listOverrides } from "./overrides";

const ELANTRA = { make: "Hyundai", model: "Elantra", year: 2016, fuel: "petrol" } as const;

function buildOverride(fields: Partial<Override> = {}): Override {
	return {
		codes: ["P0301"],
		make: "Hyundai",
		yearFrom: 2011,
		yearTo: 2018,
		note: "Note",
		urgency: "fixSoon",
		causes: [{ text: "Cause", cost: "low" }],
		firstChecks: [{ text: "Check", cost: "free", minutes: 5 }],
		...fields,
	};
}

describe("listOverrides", () => {
	it("prefers a model to a whole make with fewer years", () => {
		const makeOverride = buildOverride({ yearFrom: 2016, yearTo: 2016 });
		const modelOverride = buildOverride({ models: ["Elantra"] });

		expect(listOverrides([makeOverride, modelOverride], ELANTRA)).toEqual([modelOverride, makeOverride]);
	});

	it("prefers fewer years for the same model", () => {
		const wideOverride = buildOverride({ models: ["Elantra"] });
		const narrowOverride = buildOverride({ models: ["Elantra"], yearFrom: 2015 });

		expect(listOverrides([wideOverride, narrowOverride], ELANTRA)).toEqual([narrowOverride, wideOverride]);
	});

	it.each([2011, 2018])("includes the boundary year %i", (year) => {
		expect(listOverrides([buildOverride()], { ...ELANTRA, year })).toHaveLength(1);
	});

	it.each([
		["another make", { make: "Kia" }],
		["another model", { model: "Sonata" }],
		["an unknown model", { model: undefined }],
		["an earlier year", { year: 2010 }],
		["a later year", { year: 2019 }],
		["an unknown year", { year: undefined }],
		["another fuel", { fuel: "diesel" as const }],
	])("does not apply to %s", (_, difference) => {
		const override = buildOverride({ models: ["Elantra"], fuels: ["petrol"] });

		expect(listOverrides([override], { ...ELANTRA, ...difference })).toEqual([]);
	});

	it("matches a make as typed", () => {
		const override = buildOverride({ make: "Volkswagen" });

		expect(listOverrides([override], { make: " vw", year: 2016 })).toEqual([override]);
	});
});
