import type { DriveSensors } from "@/domain/readiness/driveConditions";
import { readSensorValues } from "./sensorReader";
import type { VehicleSession } from "./vehicleSession";

const FUEL_LEVEL_PID = "2F";
const COOLANT_TEMPERATURE_PID = "05";
const INTAKE_AIR_TEMPERATURE_PID = "0F";
const AMBIENT_TEMPERATURE_PID = "46";

export async function readDriveSensors(
	{ client, profile }: VehicleSession,
	signal: AbortSignal,
): Promise<DriveSensors> {
	const pids = [FUEL_LEVEL_PID, COOLANT_TEMPERATURE_PID, INTAKE_AIR_TEMPERATURE_PID, AMBIENT_TEMPERATURE_PID];
	const [fuelLevelPercent = null, coolantCelsius = null, intakeAirCelsius = null, ambientCelsius = null] =
		await client.runExclusive((channel) => readSensorValues(channel, profile, pids), signal);
	return { fuelLevelPercent, coolantCelsius, intakeAirCelsius, ambientCelsius };
}
