import type { Unit } from "@/domain/units/unit";
import { type Bytes, isBitSet, readSigned16, readUnsigned } from "../frames/bytes";

/** How the data bytes of a PID encode its main value (SAE J1979). */
export interface Scaling {
	byteCount: number;
	unit: Unit;
	/** The decimal places to display in `unit`. */
	decimals: number;
	/** Returns null when the data says that the sensor is not fitted. */
	decode(bytes: Bytes): number | null;
}

export function scaleByte(unit: Unit, decimals: number, factor = 1, offset = 0): Scaling {
	return { byteCount: 1, unit, decimals, decode: (bytes) => readUnsigned(bytes, 0) * factor + offset };
}

export function scaleWord(unit: Unit, decimals: number, factor = 1, offset = 0): Scaling {
	return { byteCount: 2, unit, decimals, decode: (bytes) => readUnsigned(bytes, 0, 2) * factor + offset };
}

export function scaleSignedWord(unit: Unit, decimals: number, factor = 1): Scaling {
	return { byteCount: 2, unit, decimals, decode: (bytes) => readSigned16(bytes, 0) * factor };
}

interface FieldLayout {
	byteCount: number;
	supportBit?: number;
	offset?: number;
}

/** Selects one field, by default the first, of a PID whose first byte has a support bit for each field. */
export function selectField(scaling: Scaling, { byteCount, supportBit = 0, offset = 1 }: FieldLayout): Scaling {
	const decode = (bytes: Bytes): number | null =>
		isBitSet(readUnsigned(bytes, 0), supportBit) ? scaling.decode(bytes.slice(offset)) : null;
	return { ...scaling, byteCount, decode };
}

export const PERCENT = scaleByte("percent", 0, 100 / 255);
export const SIGNED_PERCENT = scaleByte("percent", 1, 100 / 128, -100);
export const TORQUE_PERCENT = scaleByte("percent", 0, 1, -125);
export const TEMPERATURE = scaleByte("celsius", 0, 1, -40);
export const EXHAUST_TEMPERATURE = scaleWord("celsius", 0, 0.1, -40);
export const RAIL_PRESSURE = scaleWord("kilopascals", 0, 10);
export const EQUIVALENCE_RATIO = scaleWord("ratio", 3, 2 / 65_536);
export const NARROWBAND_OXYGEN: Scaling = { ...scaleByte("volts", 2, 1 / 200), byteCount: 2 };
export const WIDEBAND_OXYGEN: Scaling = { ...EQUIVALENCE_RATIO, byteCount: 4 };
export const ODOMETER: Scaling = {
	byteCount: 4,
	unit: "kilometres",
	decimals: 0,
	decode: (bytes) => readUnsigned(bytes, 0, 4) / 10,
};
