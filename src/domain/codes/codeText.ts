import type { Catalog, VehicleCriteria } from "@/domain/catalog/codeInfo";
import { t } from "@/i18n";
import { joinSummary } from "@/lib/text";
import { getCodeTitle } from "./diagnosisText";
import { isAwaitingRetest, type RatedCode } from "./ratedCode";

const MAX_LISTED_CODE_COUNT = 2;

export function lookUpCodeTitle(code: string, catalog: Catalog, vehicle: VehicleCriteria): string {
	return catalog.findCode(code, vehicle)?.title ?? t("urgency.unratedCodeTitle");
}

/** Returns "P0301, P0171", or "5 codes" for a longer list. */
export function summarizeCodes(codes: string[]): string {
	return codes.length > MAX_LISTED_CODE_COUNT ? t("codes.count", { count: codes.length }) : codes.join(", ");
}

function getUrgencyLabel(ratedCode: RatedCode): string {
	return isAwaitingRetest(ratedCode) ? t("urgency.awaitingRetest") : t(`urgency.name.${ratedCode.urgency}`);
}

/** Returns a line of an export, such as "P0171 · Engine running lean · Stored, Pending · Fix Soon". */
export function formatRatedCode(ratedCode: RatedCode): string {
	const kinds = ratedCode.kinds.map((kind) => t(`codes.kind.${kind}`));
	return joinSummary([ratedCode.code, getCodeTitle(ratedCode), kinds.join(", "), getUrgencyLabel(ratedCode)]);
}
