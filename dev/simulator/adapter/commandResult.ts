import { formatHex } from "../bytes";
import type { AdapterSettings } from "./adapterSettings";

export interface CommandResult {
	/** Printed at once, before the wait: "SEARCHING...". */
	progressLine?: string;
	lines: string[];
	/** The time until `lines` are available. */
	waitMs?: number;
	/** The time for which the adapter then listens for further responses. */
	trailingWaitMs?: number;
}

export const OK_RESULT: CommandResult = { lines: ["OK"] };
export const UNKNOWN_COMMAND_RESULT: CommandResult = { lines: ["?"] };

/** With spaces on, the chip prints one after every field, the last included. */
export function formatLine(prefixFields: string[], bytes: number[], { hasSpaces }: AdapterSettings): string {
	const fields = [...prefixFields, ...bytes.map((byte) => formatHex(byte, 2))];
	return fields.map((field) => (hasSpaces ? `${field} ` : field)).join("");
}
