import { LANGUAGE_TAG } from "@/i18n";
import { KNOWN_MAKES, normalizeMake } from "./makes";

/** Ignores case and diacritics, so that "sko" matches "Škoda". */
const COLLATOR = new Intl.Collator(LANGUAGE_TAG, { sensitivity: "base" });

/** Returns the known makes that the user may be typing. */
export function suggestMakes(text: string): string[] {
	const prefix = text.trim();
	if (prefix === "" || KNOWN_MAKES.includes(prefix)) return [];
	const aliasedMake = normalizeMake(prefix);
	return KNOWN_MAKES.filter(
		(make) => make === aliasedMake || COLLATOR.compare(make.slice(0, prefix.length), prefix) === 0,
	);
}
