import type { Position } from "./catalogSchema";
import type { CodeMapping, Fault, Placement } from "./codeMapping";
import { memoize } from "./memoize";
import { isLabel, normalizeSearchText } from "./searchQuery";

const SLOT_PATTERN = /\{\w+\}/g;

/**
 * Returns a function that lists the codes whose title would hold all `terms`, without composing any title.
 * At least one term must describe the fault itself. The scan stops once it has `maxCount` codes.
 */
export function createComposedSearch(
	codeMapping: CodeMapping,
	positions: Position[],
	maxCount: number,
): (terms: string[]) => string[] {
	const normalizeTemplate = memoize((template: string) => normalizeSearchText(template.replace(SLOT_PATTERN, "")));
	const documents = codeMapping.faults.map((fault) => ({
		fault,
		text: listTitleTemplates(fault).map(normalizeTemplate).join(""),
	}));
	const getPlacementText = memoize(normalizePlacement);
	const allPositionsText = normalizePlacement({ labels: [], positions });

	function listMatchingCodes(fault: Fault, placementTerms: string[]): string[] {
		return codeMapping
			.listMappedCodes(fault)
			.filter(({ placement }) => placementTerms.every((term) => getPlacementText(placement).includes(term)))
			.map(({ code }) => code);
	}

	return (terms) => {
		// A term that no placement has must be in the fault's own text, which rules out most faults quickly.
		let candidates = documents;
		for (const term of terms) {
			const word = term.trim();
			if (isLabel(word) || allPositionsText.includes(term)) continue;
			candidates = candidates.filter(({ text }) => text.includes(word));
		}

		const codes: string[] = [];
		for (const { fault, text } of candidates) {
			const missingTerms = terms.filter((term) => !text.includes(term));
			if (missingTerms.length < terms.length) codes.push(...listMatchingCodes(fault, missingTerms));
			if (codes.length >= maxCount) break;
		}
		return codes.sort();
	};
}

function listTitleTemplates(fault: Fault): string[] {
	return fault.kind === "condition" ? [fault.condition.title] : [fault.component.name, fault.failureMode.title];
}

function normalizePlacement({ labels, positions }: Placement): string {
	return normalizeSearchText([...labels, ...positions.map(({ label }) => label)].join(" "));
}
