import { useCurrentDate } from "@/components/ui/useCurrentDate";
import type { VehicleEvent } from "@/domain/scan/scan";
import { getVehicleName, type Vehicle } from "@/domain/vehicle/vehicle";
import { formatRelativeDateTime } from "@/lib/dateFormat";
import { joinSummary } from "@/lib/text";

/** Returns the overline of a result screen, such as "Daily · Today 9:38". A null argument is omitted. */
export function useRecordOverline(vehicle: Vehicle | null, record: VehicleEvent | null): string {
	const currentDate = useCurrentDate();
	return joinSummary([
		vehicle && getVehicleName(vehicle),
		record && formatRelativeDateTime(record.startedAt, currentDate),
	]);
}
