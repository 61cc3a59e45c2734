/** Status text, such as "ELM327" or "BUFFER FULL", has at most three hexadecimal digits in a row. */
const DATA_RUN = /(?:[0-9A-F] *){4,}/gi;
const OBD_RESPONSE_ID = /^(7E[89A-F]|18 ?DA ?F1 ?[0-9A-F]{2})/i;

/**
 * Replaces the data digits of every line outside `safeLineIndexes` with X.
 *
 * A late, truncated or headerless piece of a VIN cannot be recognised. So a line keeps its data only when it is known
 * to be something else.
 */
export function maskPossibleVin(lines: string[], safeLineIndexes: number[]): string[] {
	return lines.map((line, index) => (safeLineIndexes.includes(index) ? line : maskData(line)));
}

function maskData(line: string): string {
	const responseId = OBD_RESPONSE_ID.exec(line)?.[0] ?? "";
	return responseId + line.slice(responseId.length).replace(DATA_RUN, (run) => run.replace(/\S/g, "X"));
}
