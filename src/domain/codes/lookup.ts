import type { Catalog, VehicleCriteria } from "@/domain/catalog/codeInfo";
import { parseCodeInput } from "@/domain/catalog/codeInput";
import { t } from "@/i18n";
import type { Urgency } from "./urgency";

export interface LookupResult {
	code: string;
	title: string;
	urgency: Urgency;
	definingMake: string | null;
}

const COMMON_CODES = ["P0420", "P0171", "P0300", "P0442", "P0401", "P0128", "P0455", "P0700", "P0299", "P0217"];

/** Searches the catalogue. A well-formed code that it lacks is returned as unrated, rather than as no result. */
export function lookUpCodes(query: string, catalog: Catalog, vehicle: VehicleCriteria): LookupResult[] {
	const results = catalog.searchCodes(query, vehicle);
	const code = parseCodeInput(query);
	if (results.length > 0 || code === null) return results;
	return [{ code, title: t("urgency.unratedCodeTitle"), urgency: "unrated", definingMake: null }];
}

export function listCommonCodes(catalog: Catalog, vehicle: VehicleCriteria): LookupResult[] {
	return COMMON_CODES.flatMap((code) => lookUpCodes(code, catalog, vehicle));
}
