import { t } from "@/i18n";

export interface CodeStructure {
	system: "powertrain" | "chassis" | "body" | "network";
	definition: "generic" | "manufacturer";
	/** Both facts, in the user's words. */
	description: string;
}

const SYSTEMS_BY_LETTER: Record<string, CodeStructure["system"]> = {
	P: "powertrain",
	C: "chassis",
	B: "body",
	U: "network",
};

/** SAE J2012 leaves P1, P30-P33 and groups 1 and 2 of the other letters to the manufacturer. */
const MANUFACTURER_RANGE_PATTERN = /^(P1|P3[0-3]|[CBU][12])/;

/** Returns what the characters of `code` say about it, which is all that is known of an unrated code. */
export function describeCodeStructure(code: string): CodeStructure {
	const letter = code.charAt(0);
	const system = SYSTEMS_BY_LETTER[letter];
	if (!system) throw new Error(`code="${code}" does not start with P, C, B or U`);

	const definition = MANUFACTURER_RANGE_PATTERN.test(code) ? "manufacturer" : "generic";
	const description = t(`catalog.structure.${definition}`, {
		letter,
		system: t(`catalog.structure.systems.${system}`),
	});
	return { system, definition, description };
}
