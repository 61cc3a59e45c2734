import type { Catalog, VehicleCriteria } from "@/domain/catalog/codeInfo";
import { t } from "@/i18n";

export function lookUpCodeTitle(code: string, catalog: Catalog, vehicle: VehicleCriteria): string {
	return catalog.findCode(code, vehicle)?.title ?? t("urgency.unratedCodeTitle");
}
