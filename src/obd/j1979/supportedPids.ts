import type { VehicleProfile } from "@/domain/vehicle/vehicleProfile";
import { type Bytes, formatHexBytes, isBitSet, readUnsigned } from "../frames/bytes";
import { SENSORS, type Sensor } from "./sensorTable";

const PIDS_PER_BITMAP = 32;

export const FIRST_BITMAP_PID = "00";
/** Each of these lists which of the next 32 PIDs an ECU supports. */
export const BITMAP_PIDS = [FIRST_BITMAP_PID, "20", "40", "60", "80", "A0"];

/** Decodes the four data bytes of `bitmapPid`. Service 06 lists its monitor IDs in the same way. */
export function decodeSupportBitmap(bitmapPid: string, bytes: Bytes): string[] {
	const firstPid = Number.parseInt(bitmapPid, 16) + 1;
	return Array.from({ length: PIDS_PER_BITMAP }, (_, index) => index)
		.filter((index) => isBitSet(readUnsigned(bytes, index >> 3), 7 - (index % 8)))
		.map((index) => formatHexBytes([firstPid + index]));
}

/** Returns the ECUs that support `pid`, by ascending address. The first is the source of the PID's value. */
export function getSupportingAddresses(profile: Pick<VehicleProfile, "ecus">, pid: string): string[] {
	return profile.ecus.filter(({ supportedPids }) => supportedPids.includes(pid)).map(({ address }) => address);
}

export function isPidSupported(profile: VehicleProfile, pid: string): boolean {
	return getSupportingAddresses(profile, pid).length > 0;
}

export function getSupportedSensors(profile: VehicleProfile): Sensor[] {
	return SENSORS.filter(({ pid }) => isPidSupported(profile, pid));
}
