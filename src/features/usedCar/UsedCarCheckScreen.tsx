import type { ReactNode } from "react";
import type { StackScreenProps } from "@/navigation/routes";
import { useVehicle } from "@/stores/hooks";
import { useCodeScan } from "@/stores/results/useCodeScan";
import { UsedCarIntro } from "./components/UsedCarIntro";
import { UsedCarResult } from "./components/UsedCarResult";

export function UsedCarCheckScreen({ route }: StackScreenProps<"UsedCarCheck">): ReactNode {
	const { vehicleId, scanId } = route.params;
	const vehicle = useVehicle(vehicleId);
	const scan = useCodeScan(vehicle, scanId);
	if (!vehicle) return null;

	// A check is current only until the next scan, which may contradict it.
	if (scan && (scanId || scan.type === "usedCar")) return <UsedCarResult vehicle={vehicle} scan={scan} />;
	return <UsedCarIntro initialVehicle={vehicle} />;
}
