import { troubleCodeSchema } from "@/domain/codes/codeScan";
import { KNOWN_MAKES } from "@/domain/vehicle/makes";
import type { Fuel } from "@/domain/vehicle/vehicle";
import { loadCatalog } from "./catalog";
import { loadCatalogData } from "./catalogData";
import type { CodeInfo } from "./codeInfo";
import { createCodeMapping } from "./codeMapping";
import { describeCodeStructure } from "./codeStructure";

const catalog = loadCatalog();
const data = loadCatalogData();
const { manufacturerEntries, overrides } = data;
const codeMapping = createCodeMapping(data);
const components = data.systems.flatMap((systemData) => systemData.components);
const conditions = data.systems.flatMap((systemData) => systemData.conditions);
const writtenEntries = data.systems.flatMap((systemData) => systemData.writtenEntries);
const mappedCodes = codeMapping.faults.flatMap(codeMapping.listMappedCodes);
const genericCodes = [...writtenEntries, ...mappedCodes].map(({ code }) => code);
const genericInfos = genericCodes.flatMap((code) => catalog.findCode(code, {}) ?? []);

/** Returns every generic, manufacturer and override entry as a vehicle with `fuel` gets it. */
function listAllInfos(fuel: Fuel): CodeInfo[] {
	return [
		...genericCodes.map((code) => catalog.findCode(code, { fuel })),
		...manufacturerEntries.map(({ code, makes }) => catalog.findCode(code, { make: makes[0], fuel })),
		...overrides.flatMap(({ codes, make, models, yearFrom }) =>
			codes.map((code) => catalog.findCode(code, { make, model: models?.[0], year: yearFrom, fuel })),
		),
	].filter((codeInfo) => codeInfo !== null);
}

const infosByFuel = { petrol: listAllInfos("petrol"), diesel: listAllInfos("diesel") };
const allInfos = [...genericInfos, ...infosByFuel.petrol, ...infosByFuel.diesel];

function listDuplicates(values: string[]): string[] {
	return [...values].sort().filter((value, index, sortedValues) => value === sortedValues[index - 1]);
}

function listCodes(codeInfos: CodeInfo[]): string[] {
	return [...new Set(codeInfos.map(({ code }) => code))];
}

describe("counts", () => {
	it.each([
		["generic codes", genericInfos.length, 7200],
		["individually written codes", writtenEntries.length, 300],
		["manufacturer codes", manufacturerEntries.length, 200],
		["overrides", overrides.length, 150],
		["makes with overrides", new Set(overrides.map(({ make }) => make)).size, 20],
	])("has enough %s", (_, count, minimumCount) => {
		expect(count).toBeGreaterThanOrEqual(minimumCount);
	});
});

describe("uniqueness", () => {
	it.each([
		["generic code", genericCodes],
		["generic title", genericInfos.map(({ title }) => title)],
		["generic explanation", genericInfos.map(({ explanation }) => explanation)],
		["component or condition id", [...components, ...conditions].map(({ id }) => id)],
		[
			"manufacturer code of a make",
			manufacturerEntries.flatMap(({ code, makes }) => makes.map((make) => `${make} ${code}`)),
		],
	])("repeats no %s", (_, values) => {
		expect(listDuplicates(values)).toEqual([]);
	});
});

describe("referential integrity", () => {
	it("rejects a mapping to an unknown failure mode", () => {
		expect(() => createCodeMapping({ ...data, failureModes: [] })).toThrow(/Unknown failure mode id=/);
	});

	it("maps only well-formed codes", () => {
		expect(genericCodes.filter((code) => !troubleCodeSchema.safeParse(code).success)).toEqual([]);
	});

	it("uses every component, condition, failure mode and position", () => {
		const usedIds = new Set([
			...codeMapping.faults.flatMap((fault) =>
				fault.kind === "condition"
					? [fault.condition.id, fault.condition.basedOn]
					: [fault.component.id, fault.failureMode.id],
			),
			...mappedCodes.flatMap(({ placement }) => placement.positions.map(({ id }) => id)),
		]);

		const ids = [...components, ...conditions, ...data.failureModes, ...data.positions].map(({ id }) => id);

		expect(ids.filter((id) => !usedIds.has(id))).toEqual([]);
	});

	it("refines only the failure modes that a component has, each once", () => {
		const mappedPairs = codeMapping.faults.flatMap((fault) =>
			fault.kind === "component" ? `${fault.component.id} ${fault.failureMode.id}` : [],
		);

		const refinedPairs = components.flatMap(({ id, refinements = [] }) =>
			refinements.flatMap(({ failureModes }) => failureModes.map((failureModeId) => `${id} ${failureModeId}`)),
		);

		expect([...refinedPairs.filter((pair) => !mappedPairs.includes(pair)), ...listDuplicates(refinedPairs)]).toEqual(
			[],
		);
	});

	it("marks one cause of each component as the part itself", () => {
		expect(components.filter(({ causes }) => causes.filter(({ isPart }) => isPart).length !== 1)).toEqual([]);
	});

	it("spells each make as the vehicle form does", () => {
		const makes = [...overrides.map(({ make }) => make), ...manufacturerEntries.flatMap((entry) => entry.makes)];

		expect(makes.filter((make) => !KNOWN_MAKES.includes(make))).toEqual([]);
	});

	it("overrides only codes that the make has", () => {
		expect(overrides.flatMap(({ make, codes }) => codes.filter((code) => !catalog.findCode(code, { make })))).toEqual(
			[],
		);
	});

	it("keeps manufacturer entries out of the generic ranges", () => {
		expect(manufacturerEntries.filter(({ code }) => describeCodeStructure(code).definition === "generic")).toEqual([]);
	});

	it("ranks only individually written codes as frequent", () => {
		expect(writtenEntries.map(({ code }) => code)).toEqual(expect.arrayContaining(data.searchVocabulary.frequentCodes));
	});
});

describe("wording", () => {
	it("leaves no slot, stray space or stray comma in any text", () => {
		const texts = allInfos.flatMap(({ title, explanation, symptoms, firstCheck }) => [
			title,
			explanation,
			symptoms,
			firstCheck.text,
		]);

		expect(texts.filter((text) => /[{}]| [ .,)]|,\./.test(text))).toEqual([]);
	});

	it.each([
		["diesel", /spark plug|ignition coil/i],
		["petrol", /glow plug|AdBlue/i],
	] as const)("gives a %s car no advice that matches %s", (fuel, pattern) => {
		const mismatches = infosByFuel[fuel].filter(({ causes, firstCheck }) =>
			[...causes, firstCheck].some(({ text }) => pattern.test(text)),
		);

		expect(listCodes(mismatches)).toEqual([]);
	});
});

describe("safety", () => {
	const hybridInfosOnPetrol = infosByFuel.petrol.filter(({ system }) => system === "hybrid");

	/** Removes each warning, such as "Never touch orange cables", and each task for the garage. */
	function getInstructions({ firstCheck }: CodeInfo): string {
		return firstCheck.text.replace(
			/\b(never|do not|ask|treat|without|leave|touch nothing|keep (clear|away)|stay (clear|away))\b[^.]*/gi,
			"",
		);
	}

	it.each([
		["handle high-voltage parts", /orange|service plug/i],
		["open the cooling system", /(open|remove|unscrew|undo)[^.]*(radiator|coolant|expansion)[^.]*cap/i],
		["open a fuel line", /(loosen|undo|disconnect|bleed|unscrew)[^.]*(fuel (pipe|line|rail|hose)|injector)/i],
		["get under the car", /\b(crawl|jack|(get|lie|reach) under)\b/i],
	])("never asks the driver to %s", (_, pattern) => {
		expect(listCodes(allInfos.filter((codeInfo) => pattern.test(getInstructions(codeInfo))))).toEqual([]);
	});

	it("never suggests a drive for a fixNow code", () => {
		const fixNowInfos = allInfos.filter(({ override, baseUrgency }) => (override?.urgency ?? baseUrgency) === "fixNow");

		const violations = fixNowInfos.filter((codeInfo) =>
			/test.drive|(^|[.,] |then |and )drive (for|at|on|the)\b/i.test(getInstructions(codeInfo)),
		);

		expect(listCodes(violations)).toEqual([]);
	});

	it("gives a hybrid code the same first check on a vehicle saved as petrol", () => {
		const mismatches = hybridInfosOnPetrol.filter(
			({ code, firstCheck }) => firstCheck.text !== catalog.findCode(code, { fuel: "hybrid" })?.firstCheck.text,
		);

		expect(listCodes(mismatches)).toEqual([]);
	});

	it("warns of orange cables in every under-bonnet check for a hybrid code", () => {
		const violations = hybridInfosOnPetrol.filter(
			({ firstCheck: { text } }) => /bonnet|coolant|clamps|fuse|belt/.test(text) && !text.includes("orange"),
		);

		expect(listCodes(violations)).toEqual([]);
	});

	it("escalates a stall for every code that is rated safe to drive", () => {
		const violations = allInfos.filter(
			({ baseUrgency, symptoms, firstCheck, override }) =>
				(override?.urgency ?? baseUrgency) !== "fixNow" &&
				/\bstall/.test(symptoms) &&
				!`${symptoms} ${firstCheck.text}`.includes("today"),
		);

		expect(listCodes(violations)).toEqual([]);
	});

	it("rates every safety-critical code fixNow on every vehicle", () => {
		const criticalInfos = allInfos.filter(({ isSafetyCritical }) => isSafetyCritical);

		const urgencies = new Set(criticalInfos.map(({ override, baseUrgency }) => override?.urgency ?? baseUrgency));

		expect([...urgencies]).toEqual(["fixNow"]);
	});
});
