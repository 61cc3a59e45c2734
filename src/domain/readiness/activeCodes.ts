import type { CodeReading } from "@/domain/codes/codeScan";

/** Returns the stored and pending codes. A code that is only permanent is not a current fault. */
export function listActiveCodes({ stored, pending }: CodeReading): string[] {
	return [...new Set([...stored.codes, ...pending.codes])];
}
