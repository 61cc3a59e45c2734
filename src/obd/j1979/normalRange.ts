export type EngineCondition = "engineRunning" | "engineWarm" | "closedLoop";

/** Null means that the car has not reported the condition. */
export type EngineConditions = Record<EngineCondition, boolean | null>;

/** Limits in the sensor's unit, which apply only while all of `conditions` hold. */
export interface NormalRange {
	min: number;
	max: number;
	conditions: EngineCondition[];
}

export type RangeVerdict = "low" | "normal" | "high" | "notApplicable";

export const COOLANT_RANGE: NormalRange = { min: 70, max: 112, conditions: ["engineWarm"] };
export const FUEL_TRIM_RANGE: NormalRange = { min: -10, max: 10, conditions: ["engineWarm", "closedLoop"] };
/** Smart charging systems let the voltage fall to that of a full battery. */
export const CHARGING_RANGE: NormalRange = { min: 12.4, max: 15.2, conditions: ["engineRunning"] };

/** A value is judged only when every condition of `range` is known to hold. */
export function evaluateNormalRange(value: number, range: NormalRange, conditions: EngineConditions): RangeVerdict {
	if (!range.conditions.every((condition) => conditions[condition] === true)) return "notApplicable";
	if (value < range.min) return "low";
	return value > range.max ? "high" : "normal";
}
