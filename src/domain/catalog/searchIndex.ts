import type { WrittenEntry } from "./catalogSchema";
import type { Fault, MappedCode } from "./mappedCodes";
import { normalizeSearchText } from "./searchQuery";

/** `text` is normalised by `normalizeSearchText`. */
export interface SearchDocument {
	code: string;
	text: string;
	/** Set for a manufacturer code. */
	makes?: string[];
}

type IndexedEntry = WrittenEntry & Pick<SearchDocument, "makes">;

export function indexTitle({ code, makes, title }: IndexedEntry): SearchDocument {
	return { code, makes, text: normalizeSearchText(title) };
}

export function indexDetails({ code, makes, title, explanation, symptoms, causes }: IndexedEntry): SearchDocument {
	return {
		code,
		makes,
		text: normalizeSearchText([title, explanation, symptoms, ...causes.map(({ text }) => text)].join(" ")),
	};
}

/** Indexes the words of each title without composing it. Codes share a fault, so its words are normalised once. */
export function indexComposedTitles(mappedCodes: MappedCode[]): SearchDocument[] {
	const textsByFault = new Map<Fault, string>();
	return mappedCodes.map(({ code, fault, labels, positions }) => {
		const faultText = textsByFault.get(fault) ?? normalizeSearchText(getFaultTitle(fault));
		textsByFault.set(fault, faultText);
		const positionText = [...labels, ...positions.map(({ label }) => label)].join(" ").toLowerCase();
		return { code, text: `${faultText}${positionText} ` };
	});
}

function getFaultTitle(fault: Fault): string {
	const template =
		fault.kind === "condition"
			? fault.condition.title
			: fault.failureMode.title.replace("{name}", fault.component.name);
	return template.replace("{label}", "").replace("{position}", "");
}
