import type { Catalog, VehicleCriteria } from "@/domain/catalog/codeInfo";
import { t } from "@/i18n";

const MAX_LISTED_CODE_COUNT = 2;

export function lookUpCodeTitle(code: string, catalog: Catalog, vehicle: VehicleCriteria): string {
	return catalog.findCode(code, vehicle)?.title ?? t("urgency.unratedCodeTitle");
}

/** Returns "P0301, P0171", or "5 codes" for a longer list. */
export function summarizeCodes(codes: string[]): string {
	return codes.length > MAX_LISTED_CODE_COUNT ? t("codes.count", { count: codes.length }) : codes.join(", ");
}
