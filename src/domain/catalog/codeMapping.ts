import type { CatalogData, Component, Condition, FailureMode, Position } from "./catalogSchema";
import type { VehicleSystem } from "./codeInfo";
import { CODE_LENGTH } from "./codeInput";
import { memoize } from "./memoize";

/** One fault, with a reference such as "P0192 A" for each code that reports it. */
export type Fault = { system: VehicleSystem; references: string[] } & (
	| { kind: "component"; component: Component; failureMode: FailureMode }
	| { kind: "condition"; condition: Condition; base: Component | Condition }
);

/** Which of several like parts a code is about. */
export interface Placement {
	/** The letter or number of the part. A code that compares two parts has two. */
	labels: string[];
	positions: Position[];
}

/** What one code's entry is composed from. */
export interface MappedCode {
	code: string;
	fault: Fault;
	placement: Placement;
}

export interface CodeMapping {
	faults: Fault[];
	codes: string[];
	findMappedCode(code: string): MappedCode | undefined;
	listMappedCodes(fault: Fault): MappedCode[];
}

/** Position ids start in lower case, and labels never do. */
const LABEL_PATTERN = /^[A-Z\d]/;

/**
 * Resolves the ids in the mapping files.
 * Throws for an unknown id, though a position id is resolved only when its code is requested.
 */
export function createCodeMapping(data: CatalogData): CodeMapping {
	const faults = listFaults(data);
	const getPosition = createLookup("position", data.positions);
	const getPlacement = memoize((text: string) => parsePlacement(text, getPosition));
	const faultsByCode = new Map<string, Fault>();
	for (const fault of faults) {
		for (const reference of fault.references) faultsByCode.set(reference.slice(0, CODE_LENGTH), fault);
	}

	function parseReference(reference: string, fault: Fault): MappedCode {
		return { code: reference.slice(0, CODE_LENGTH), fault, placement: getPlacement(reference.slice(CODE_LENGTH)) };
	}

	function listMappedCodes(fault: Fault): MappedCode[] {
		return fault.references.map((reference) => parseReference(reference, fault));
	}

	function findMappedCode(code: string): MappedCode | undefined {
		const fault = faultsByCode.get(code);
		const reference = fault?.references.find((candidate) => candidate.startsWith(code));
		return fault && reference ? parseReference(reference, fault) : undefined;
	}

	return { faults, codes: [...faultsByCode.keys()], findMappedCode, listMappedCodes };
}

function listFaults({ systems, failureModes }: CatalogData): Fault[] {
	const components = systems.flatMap((systemData) => systemData.components);
	const conditions = systems.flatMap((systemData) => systemData.conditions);
	const getComponent = createLookup("component", components);
	const getCondition = createLookup("condition", conditions);
	const getBase = createLookup("basedOn", [...components, ...conditions]);
	const getFailureMode = createLookup("failure mode", failureModes);

	const faults: Fault[] = [];
	for (const { system, codeMapping } of systems) {
		for (const [componentId, referencesByFailureMode] of Object.entries(codeMapping.components)) {
			const component = getComponent(componentId);
			for (const [failureModeId, references] of Object.entries(referencesByFailureMode)) {
				const failureMode = getFailureMode(failureModeId);
				faults.push({ kind: "component", system: failureMode.system ?? system, references, component, failureMode });
			}
		}
		for (const [conditionId, references] of Object.entries(codeMapping.conditions)) {
			const condition = getCondition(conditionId);
			faults.push({
				kind: "condition",
				system,
				references,
				condition,
				base: getBase(condition.basedOn ?? conditionId),
			});
		}
	}
	return faults;
}

function parsePlacement(text: string, getPosition: (id: string) => Position): Placement {
	const tokens = text.split(" ").filter((token) => token !== "");
	const label = tokens.find((token) => LABEL_PATTERN.test(token));
	return { labels: label?.split("/") ?? [], positions: tokens.filter((token) => token !== label).map(getPosition) };
}

function createLookup<Item extends { id: string }>(itemName: string, items: Item[]): (id: string) => Item {
	const itemsById = new Map(items.map((item) => [item.id, item]));
	return (id) => {
		const item = itemsById.get(id);
		if (!item) throw new Error(`Unknown ${itemName} id="${id}" in the catalogue data`);
		return item;
	};
}
