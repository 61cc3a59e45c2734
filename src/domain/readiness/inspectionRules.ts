import type { InspectionRules, Vehicle } from "@/domain/vehicle/vehicle";
import type { MonitorName } from "./monitorStatus";

export type RuleSet = InspectionRules | "eu";

/** Which monitors an inspection accepts as incomplete. */
export type Allowance = "none" | "anyOne" | "anyTwo" | "evaporativeOnly" | "regenerationOnly";

const US_FEDERAL_ONE_MONITOR_FIRST_YEAR = 2001;
const CALIFORNIA_EVAPORATIVE_ONLY_FIRST_YEAR = 2000;
const CALIFORNIA_DIESEL_ALLOWANCE_FIRST_YEAR = 2007;
const CALIFORNIA_PERMANENT_CODE_FIRST_YEAR = 2010;

/** California may ignore a permanent code after this much driving since the clear, as a fault would have returned. */
export const PERMANENT_CODE_EXEMPTION = { distanceKm: 322, warmUpCount: 15 };

export function getRuleSet({ region, inspectionRules }: Vehicle): RuleSet {
	return region === "eu" ? "eu" : inspectionRules;
}

export function getAllowance(vehicle: Vehicle, isDiesel: boolean): Allowance {
	switch (getRuleSet(vehicle)) {
		case "eu":
			return "none";
		case "general":
			return "anyOne";
		case "usFederal":
			return vehicle.year >= US_FEDERAL_ONE_MONITOR_FIRST_YEAR ? "anyOne" : "anyTwo";
		case "california":
			if (isDiesel) return vehicle.year >= CALIFORNIA_DIESEL_ALLOWANCE_FIRST_YEAR ? "regenerationOnly" : "none";
			return vehicle.year >= CALIFORNIA_EVAPORATIVE_ONLY_FIRST_YEAR ? "evaporativeOnly" : "anyOne";
	}
}

/** Returns a smallest subset of `incompleteMonitors` whose completion satisfies `allowance`. */
export function listRequiredMonitors(incompleteMonitors: MonitorName[], allowance: Allowance): MonitorName[] {
	switch (allowance) {
		case "none":
			return incompleteMonitors;
		case "anyOne":
			return incompleteMonitors.slice(0, -1);
		case "anyTwo":
			return incompleteMonitors.slice(0, -2);
		case "evaporativeOnly":
			return incompleteMonitors.filter((name) => name !== "evaporativeSystem");
		case "regenerationOnly":
			return incompleteMonitors.filter((name) => name !== "particulateFilter" && name !== "nmhcCatalyst");
	}
}

export function hasPermanentCodeRule(vehicle: Vehicle): boolean {
	return getRuleSet(vehicle) === "california" && vehicle.year >= CALIFORNIA_PERMANENT_CODE_FIRST_YEAR;
}
