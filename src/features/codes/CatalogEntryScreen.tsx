import type { ReactNode } from "react";
import { EMPTY_CODE_READING } from "@/domain/codes/codeScan";
import { rateCode } from "@/domain/codes/ratedCode";
import type { StackScreenProps } from "@/navigation/routes";
import { useAppContext, useVehicle } from "@/stores/hooks";
import { CodePage } from "./components/CodePage";

export function CatalogEntryScreen({ route }: StackScreenProps<"CatalogEntry">): ReactNode {
	const { catalog } = useAppContext();
	const vehicle = useVehicle(route.params.vehicleId);
	return (
		<CodePage ratedCode={rateCode(route.params.code, EMPTY_CODE_READING, catalog, vehicle ?? {})} vehicle={vehicle} />
	);
}
