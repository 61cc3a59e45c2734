import { type CodeChangeKind, listCodeChanges } from "@/domain/codes/codeChanges";
import { summarizeCodes } from "@/domain/codes/codeText";
import { t } from "@/i18n";
import { joinSummary } from "@/lib/text";
import type { CodeScanEntry } from "./historyEntry";

/** Returns a text such as "P0301 is new · P0171 is gone". It is empty when no code is known to be either. */
export function describeScanChanges({ record, previousScan, isAfterClear }: CodeScanEntry): string {
	const changes = previousScan ? listCodeChanges(previousScan, record) : [];
	const listCodes = (kind: CodeChangeKind): string[] =>
		changes.filter((change) => change.kind === kind).map(({ code }) => code);
	return joinSummary([
		describeCodes(listCodes("new"), "new"),
		describeCodes(listCodes("gone"), isAfterClear ? "erased" : "gone"),
	]);
}

function describeCodes(codes: string[], change: "new" | "gone" | "erased"): string | null {
	return codes.length > 0 ? t(`history.change.${change}`, { count: codes.length, codes: summarizeCodes(codes) }) : null;
}
