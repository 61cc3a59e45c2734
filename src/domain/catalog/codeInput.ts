export const CODE_LENGTH = 5;
const CODE_PREFIX_PATTERN = /^[PCBU][0-3][0-9A-F]{0,3}$/;
/** Text that would read as a code once its letter O became zero: "po", "coo" and "o2". */
const WORD_PATTERN = /^(\D*|o2)$/i;

/** Returns the code that `text` spells ("p0301", " P 0301", "PO301" and "0301" give "P0301"), or null. */
export function parseCodeInput(text: string): string | null {
	const prefix = parseCodePrefix(text);
	return prefix?.length === CODE_LENGTH ? prefix : null;
}

/** Returns the starts of the codes that `text` can mean. "420" and "P420" are P0420 without its zero. */
export function listCodePrefixes(text: string): string[] {
	const digits = /^p?([1-9]\d\d)$/i.exec(text.trim())?.[1];
	return [digits ? `P0${digits}` : null, parseCodePrefix(text)].filter((prefix) => prefix !== null);
}

function parseCodePrefix(text: string): string | null {
	if (WORD_PATTERN.test(text.trim())) return null;

	const characters = text
		.toUpperCase()
		.replace(/[\s.,-]/g, "")
		.replaceAll("O", "0");
	const prefix = /^\d/.test(characters) ? `P${characters}` : characters;
	return CODE_PREFIX_PATTERN.test(prefix) ? prefix : null;
}
