import { getConnectionFailure } from "@/domain/adapter/connectionFailure";
import { type ClearConditions, evaluateClearConditions } from "@/domain/clear/clearConditions";
import type { VehicleProfile } from "@/domain/vehicle/vehicleProfile";
import type { ElmChannel } from "../elm327/elmChannel";
import { readSensorValues } from "./sensorReader";
import { isPidSupported } from "./supportedPids";

const ENGINE_SPEED_PID = "0C";
const VEHICLE_SPEED_PID = "0D";
const HYBRID_BATTERY_PID = "5B";

/** A silent car is reported as "ignitionOff". A lost link or a dead adapter throws `ConnectionError`. */
export async function readClearConditions(channel: ElmChannel, profile: VehicleProfile): Promise<ClearConditions> {
	try {
		const [rpm, speedKmPerHour] = await readSensorValues(channel, profile, [ENGINE_SPEED_PID, VEHICLE_SPEED_PID]);
		return evaluateClearConditions(rpm ?? null, speedKmPerHour ?? null);
	} catch (error) {
		if (getConnectionFailure(error) === "vehicleNotResponding") return "ignitionOff";
		throw error;
	}
}

export function hasHybridBattery(profile: VehicleProfile): boolean {
	return isPidSupported(profile, HYBRID_BATTERY_PID);
}
