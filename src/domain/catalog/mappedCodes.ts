import type { Advice, CatalogData, Component, Condition, FailureMode, Position } from "./catalogSchema";
import type { VehicleSystem } from "./codeInfo";

export type Fault =
	| { kind: "component"; component: Component; failureMode: FailureMode }
	| { kind: "condition"; condition: Condition & Advice };

/** The parts from which one code's entry is composed. */
export interface MappedCode {
	code: string;
	system: VehicleSystem;
	fault: Fault;
	/** The letter or number of the part. A code that compares two parts has two. */
	labels: string[];
	positions: Position[];
}

/** Position ids start in lower case, and labels never do. */
const LABEL_PATTERN = /^[A-Z\d]/;

/** Resolves the ids in the code mappings of `data`. Throws for an id that is not defined. */
export function listMappedCodes(data: CatalogData): MappedCode[] {
	const components = data.systems.flatMap((systemData) => systemData.components);
	const conditions = data.systems.flatMap((systemData) => systemData.conditions);
	const getBase = createLookup<Component | Condition>("basedOn", [...components, ...conditions]);
	const getCondition = createLookup(
		"condition",
		conditions.map((condition) => inheritAdvice(condition, getBase)),
	);
	const getComponent = createLookup("component", components);
	const getFailureMode = createLookup("failure mode", data.failureModes);
	const getPosition = createLookup("position", data.positions);
	const mappedCodes: MappedCode[] = [];

	function addCodes(references: string[], system: VehicleSystem, fault: Fault): void {
		for (const reference of references) {
			const [code = "", ...tokens] = reference.split(" ");
			const label = tokens.find((token) => LABEL_PATTERN.test(token));
			const positions = tokens.filter((token) => token !== label).map(getPosition);
			mappedCodes.push({ code, system, fault, labels: label?.split("/") ?? [], positions });
		}
	}

	for (const { system, codeMapping } of data.systems) {
		for (const [componentId, referencesByFailureMode] of Object.entries(codeMapping.components)) {
			const component = getComponent(componentId);
			for (const [failureModeId, references] of Object.entries(referencesByFailureMode)) {
				addCodes(references, system, { kind: "component", component, failureMode: getFailureMode(failureModeId) });
			}
		}
		for (const [conditionId, references] of Object.entries(codeMapping.conditions)) {
			addCodes(references, system, { kind: "condition", condition: getCondition(conditionId) });
		}
	}
	return mappedCodes;
}

function inheritAdvice(condition: Condition, getBase: (id: string) => Component | Condition): Condition & Advice {
	const base = condition.basedOn ? getBase(condition.basedOn) : {};
	const { symptoms, causes, firstChecks, fuels, labelNote } = { ...base, ...condition };
	if (!symptoms || !causes || !firstChecks) {
		throw new Error(`Condition id="${condition.id}" lacks symptoms, causes or firstChecks`);
	}
	return { ...condition, symptoms, causes, firstChecks, fuels, labelNote };
}

function createLookup<Item extends { id: string }>(itemName: string, items: Item[]): (id: string) => Item {
	const itemsById = new Map(items.map((item) => [item.id, item]));
	return (id) => {
		const item = itemsById.get(id);
		if (!item) throw new Error(`Unknown ${itemName} id="${id}" in the catalogue data`);
		return item;
	};
}
