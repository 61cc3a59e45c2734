export const CODE_LENGTH = 5;
const CODE_PREFIX_PATTERN = /^[PCBU][0-3][0-9A-F]{0,3}$/;
/** Text that would read as a code once its letters became digits: "po", "coil" and "o2". */
const WORD_PATTERN = /^(\D*|o2)$/i;
/** A code within longer text. Group 1 omits the failure type that some scanners append, as in "P042000". */
const EMBEDDED_CODE_PATTERN = /\b([PCBU][0-3O]\w{3}|[PCBU][ -]0\w{3}|0\d{3})([0-9A-F]{2})?\b/gi;
/** The last three digits of a P0 code, with its zero omitted or repeated: "420", "P420" and "P00420". */
const SHORT_CODE_PATTERN = /^p?0*([1-9]\d\d)$/i;

/** Returns the distinct codes in `text`, such as "P0420-00, P0171" or "what is p0301?", in their order. */
export function extractCodes(text: string): string[] {
	const prefix = parseCodePrefix(text);
	if (prefix?.length === CODE_LENGTH) return [prefix];

	const matches = [...text.matchAll(EMBEDDED_CODE_PATTERN)];
	return [...new Set(matches.flatMap(([, code = ""]) => parseCodePrefix(code) ?? []))];
}

/** Returns the only code in `text` ("p0301", " P 0301", "PO301" and "0301" give "P0301"), or null. */
export function parseCodeInput(text: string): string | null {
	const [code = null, ...otherCodes] = extractCodes(text);
	return otherCodes.length === 0 ? code : null;
}

/** Returns the starts of the codes that `text` can mean. */
export function listCodePrefixes(text: string): string[] {
	const digits = SHORT_CODE_PATTERN.exec(text.trim())?.[1];
	return [digits ? `P0${digits}` : null, parseCodePrefix(text)].filter((prefix) => prefix !== null);
}

function parseCodePrefix(text: string): string | null {
	if (WORD_PATTERN.test(text.trim())) return null;

	const characters = text
		.toUpperCase()
		.replace(/[\s.,-]/g, "")
		.replaceAll("O", "0")
		.replace(/[IL]/g, "1");
	const prefix = /^\d/.test(characters) ? `P${characters}` : characters;
	return CODE_PREFIX_PATTERN.test(prefix) ? prefix : null;
}
