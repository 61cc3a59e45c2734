import type { Catalog, VehicleCriteria } from "@/domain/catalog/codeInfo";
import { extractCodes } from "@/domain/catalog/codeInput";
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
	const codes = extractCodes(query);
	return codes.length > 0
		? codes.map((code) => lookUpCode(code, catalog, vehicle))
		: catalog.searchCodes(query, vehicle);
}

function lookUpCode(code: string, catalog: Catalog, vehicle: VehicleCriteria): LookupResult {
	const [result] = catalog.searchCodes(code, vehicle);
	return result?.code === code
		? result
		: { code, title: t("urgency.unratedCodeTitle"), urgency: "unrated", definingMake: null };
}

export function listCommonCodes(catalog: Catalog, vehicle: VehicleCriteria): LookupResult[] {
	return COMMON_CODES.map((code) => lookUpCode(code, catalog, vehicle));
}
