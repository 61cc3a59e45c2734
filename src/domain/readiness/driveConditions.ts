/** The sensor values that decide whether a monitor can run. A null value was not reported. */
export interface DriveSensors {
	fuelLevelPercent: number | null;
	coolantCelsius: number | null;
	intakeAirCelsius: number | null;
	ambientCelsius: number | null;
}

type Range = [min: number, max: number];
type RangeOutcome = "met" | "tooLow" | "tooHigh" | "notReported";
type ColdEngineOutcome = "met" | "tooHigh" | "notReported" | "airNotReported";

export type SensorOutcome = RangeOutcome | ColdEngineOutcome;

export const FUEL_LEVEL_RANGE_PERCENT: Range = [15, 85];
export const AMBIENT_RANGE_CELSIUS: Range = [4, 38];
export const COLD_COOLANT_LIMIT_CELSIUS = 50;
const MAX_COOLANT_ABOVE_AIR_CELSIUS = 6;

export function evaluateFuelLevel({ fuelLevelPercent }: DriveSensors): RangeOutcome {
	return evaluateRange(fuelLevelPercent, FUEL_LEVEL_RANGE_PERCENT);
}

/** Intake air is no substitute here, because the engine heats it. */
export function evaluateAmbientTemperature({ ambientCelsius }: DriveSensors): RangeOutcome {
	return evaluateRange(ambientCelsius, AMBIENT_RANGE_CELSIUS);
}

export function evaluateColdEngine({
	coolantCelsius,
	intakeAirCelsius,
	ambientCelsius,
}: DriveSensors): ColdEngineOutcome {
	if (coolantCelsius === null) return "notReported";
	if (coolantCelsius >= COLD_COOLANT_LIMIT_CELSIUS) return "tooHigh";

	const airCelsius = intakeAirCelsius ?? ambientCelsius;
	if (airCelsius === null) return "airNotReported";
	return coolantCelsius - airCelsius > MAX_COOLANT_ABOVE_AIR_CELSIUS ? "tooHigh" : "met";
}

/** Compares the rounded value, so that the outcome agrees with the number on screen. */
function evaluateRange(value: number | null, [min, max]: Range): RangeOutcome {
	if (value === null) return "notReported";
	if (Math.round(value) < min) return "tooLow";
	return Math.round(value) > max ? "tooHigh" : "met";
}
