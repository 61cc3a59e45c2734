import { z } from "zod";
import type { Fuel } from "@/domain/vehicle/vehicle";

export const ratedUrgencySchema = z.enum(["fixNow", "fixSoon", "monitor"]);
export const costTierSchema = z.enum(["free", "low", "medium", "high"]);
export const vehicleSystemSchema = z.enum([
	"engine",
	"ignition",
	"fuel",
	"airIntake",
	"cooling",
	"emissions",
	"transmission",
	"electrical",
	"hybrid",
	"network",
	"chassis",
	"body",
]);

export type RatedUrgency = z.infer<typeof ratedUrgencySchema>;
export type CostTier = z.infer<typeof costTierSchema>;
export type VehicleSystem = z.infer<typeof vehicleSystemSchema>;

export interface Cause {
	text: string;
	cost: CostTier;
}

export interface FirstCheck {
	text: string;
	cost: CostTier;
	minutes: number;
}

/** The vehicle facts that select overrides, manufacturer codes and fuel-specific advice. */
export interface VehicleCriteria {
	make?: string;
	model?: string;
	year?: number;
	fuel?: Fuel;
}

/** The catalogue's entry for one code, resolved for one vehicle. */
export interface CodeInfo {
	code: string;
	system: VehicleSystem;
	title: string;
	explanation: string;
	/** What the driver may notice. */
	symptoms: string;
	baseUrgency: RatedUrgency;
	/** A safety-critical code keeps its urgency while it is only pending. */
	isSafetyCritical: boolean;
	causes: Cause[];
	firstCheck: FirstCheck;
	/** The make that defines this code, or null for a generic code. */
	definingMake: string | null;
	/** Set when `causes` and `firstCheck` come from the most specific override for the vehicle. */
	override: { urgency: RatedUrgency; note: string } | null;
}

export type CodeSummary = Pick<CodeInfo, "code" | "system" | "title" | "definingMake"> & { urgency: RatedUrgency };

export interface Catalog {
	/** Returns null when the catalogue has no entry for `code` on `vehicle`. */
	findCode(code: string, vehicle: VehicleCriteria): CodeInfo | null;
	/** Matches a whole or partial code, or words. The best match is first. */
	searchCodes(query: string, vehicle: VehicleCriteria): CodeSummary[];
}
