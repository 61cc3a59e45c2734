import { listCodeChanges } from "@/domain/codes/codeChanges";
import type { CodeScan } from "@/domain/codes/codeScan";
import { summarizeCodes } from "@/domain/fixCheck/fixCheckText";
import { t } from "@/i18n";
import { joinSummary } from "@/lib/text";

/** Such as "P0301 is new · P0171 is gone". Empty when no code is known to be either. */
export function describeScanChanges(previousScan: CodeScan | null, scan: CodeScan): string {
	const changes = previousScan ? listCodeChanges(previousScan, scan) : [];
	return joinSummary(
		(["new", "gone"] as const).map((kind) => {
			const codes = changes.filter((change) => change.kind === kind).map(({ code }) => code);
			return codes.length > 0 && t(`history.change.${kind}`, { count: codes.length, codes: summarizeCodes(codes) });
		}),
	);
}
