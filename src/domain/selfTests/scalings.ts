import type { Unit } from "@/domain/units/unit";
import type { selfTests } from "@/i18n/en/selfTests";

/** The app's units, and those that only self-tests use. */
export type TestUnit = Unit | keyof typeof selfTests.unit;

export interface Scaling {
	factor: number;
	offset?: number;
	unit: TestUnit;
}

const FIRST_SIGNED_SCALING_ID = "80";
const UNKNOWN_SCALING: Scaling = { factor: 1, unit: "count" };

/** The unit and scaling IDs of SAE J1979. "count" stands for any number without a unit. */
const SCALING_BY_ID: Record<string, Scaling> = {
	"01": { factor: 1, unit: "count" },
	"02": { factor: 0.1, unit: "count" },
	"03": { factor: 0.01, unit: "count" },
	"04": { factor: 0.001, unit: "count" },
	"05": { factor: 0.0000305, unit: "count" },
	"06": { factor: 0.000305, unit: "count" },
	"07": { factor: 0.25, unit: "rpm" },
	"08": { factor: 0.01, unit: "kilometresPerHour" },
	"09": { factor: 1, unit: "kilometresPerHour" },
	"0A": { factor: 0.122, unit: "millivolts" },
	"0B": { factor: 1, unit: "millivolts" },
	"0C": { factor: 0.01, unit: "volts" },
	"0D": { factor: 1 / 256, unit: "milliamperes" },
	"0E": { factor: 0.001, unit: "amperes" },
	"0F": { factor: 0.01, unit: "amperes" },
	"10": { factor: 1, unit: "milliseconds" },
	"11": { factor: 0.1, unit: "seconds" },
	"12": { factor: 1, unit: "seconds" },
	"13": { factor: 1, unit: "milliohms" },
	"14": { factor: 1, unit: "ohms" },
	"15": { factor: 1, unit: "kiloohms" },
	"16": { factor: 0.1, offset: -40, unit: "celsius" },
	"17": { factor: 0.01, unit: "kilopascals" },
	"18": { factor: 0.0117, unit: "kilopascals" },
	"19": { factor: 0.079, unit: "kilopascals" },
	"1A": { factor: 1, unit: "kilopascals" },
	"1B": { factor: 10, unit: "kilopascals" },
	"1C": { factor: 0.01, unit: "degrees" },
	"1D": { factor: 0.5, unit: "degrees" },
	"1E": { factor: 0.0000305, unit: "ratio" },
	"1F": { factor: 0.05, unit: "airFuelRatio" },
	"20": { factor: 1 / 256, unit: "count" },
	"21": { factor: 0.001, unit: "hertz" },
	"22": { factor: 1, unit: "hertz" },
	"23": { factor: 1, unit: "kilohertz" },
	"24": { factor: 1, unit: "count" },
	"25": { factor: 1, unit: "kilometres" },
	"26": { factor: 0.1, unit: "millivoltsPerMillisecond" },
	"27": { factor: 0.01, unit: "gramsPerSecond" },
	"28": { factor: 1, unit: "gramsPerSecond" },
	"29": { factor: 0.25, unit: "pascalsPerSecond" },
	"2A": { factor: 0.001, unit: "kilogramsPerHour" },
	"2B": { factor: 1, unit: "count" },
	"2C": { factor: 0.01, unit: "gramsPerCylinder" },
	"2D": { factor: 0.01, unit: "milligramsPerStroke" },
	"2E": { factor: 1, unit: "boolean" },
	"2F": { factor: 0.01, unit: "percent" },
	"30": { factor: 0.001526, unit: "percent" },
	"31": { factor: 0.001, unit: "liters" },
	"32": { factor: 0.0007747, unit: "millimeters" },
	"33": { factor: 0.00024414, unit: "ratio" },
	"34": { factor: 1, unit: "minutes" },
	"35": { factor: 10, unit: "milliseconds" },
	"36": { factor: 0.01, unit: "grams" },
	"37": { factor: 0.1, unit: "grams" },
	"38": { factor: 1, unit: "grams" },
	"39": { factor: 0.01, offset: -327.68, unit: "percent" },
	"3A": { factor: 0.001, unit: "grams" },
	"3B": { factor: 0.0001, unit: "grams" },
	"3C": { factor: 0.1, unit: "microseconds" },
	"3D": { factor: 0.01, unit: "milliamperes" },
	"3E": { factor: 0.00006103516, unit: "squareMillimeters" },
	"3F": { factor: 0.01, unit: "liters" },
	"40": { factor: 1, unit: "partsPerMillion" },
	"41": { factor: 0.01, unit: "microamperes" },
	"42": { factor: 0.1, unit: "kilojoules" },
	"43": { factor: 0.00024414, unit: "gramsPerKilowattHour" },
	"81": { factor: 1, unit: "count" },
	"82": { factor: 0.1, unit: "count" },
	"83": { factor: 0.01, unit: "count" },
	"84": { factor: 0.001, unit: "count" },
	"85": { factor: 0.0000305, unit: "count" },
	"86": { factor: 0.000305, unit: "count" },
	"87": { factor: 1, unit: "partsPerMillion" },
	"8A": { factor: 0.122, unit: "millivolts" },
	"8B": { factor: 1, unit: "millivolts" },
	"8C": { factor: 0.01, unit: "volts" },
	"8D": { factor: 1 / 256, unit: "milliamperes" },
	"8E": { factor: 0.001, unit: "amperes" },
	"8F": { factor: 1, unit: "microseconds" },
	"90": { factor: 1, unit: "milliseconds" },
	"91": { factor: 0.1, unit: "seconds" },
	"92": { factor: 0.1, unit: "newtonMetres" },
	"96": { factor: 0.1, unit: "celsius" },
	// A temperature or its rate of change. The unit is unconfirmed, so none is shown.
	"97": { factor: 0.01, unit: "count" },
	"98": { factor: 1, unit: "milligramsPerStroke" },
	"99": { factor: 0.1, unit: "kilopascals" },
	"9C": { factor: 0.01, unit: "degrees" },
	"9D": { factor: 0.5, unit: "degrees" },
	A8: { factor: 1, unit: "gramsPerSecond" },
	A9: { factor: 0.25, unit: "pascalsPerSecond" },
	AD: { factor: 0.01, unit: "milligramsPerStroke" },
	AE: { factor: 0.1, unit: "milligramsPerStroke" },
	AF: { factor: 0.01, unit: "percent" },
	B0: { factor: 0.003052, unit: "percent" },
	B1: { factor: 2, unit: "millivoltsPerSecond" },
	FB: { factor: 10, unit: "kilopascals" },
	FC: { factor: 0.01, unit: "kilopascals" },
	FD: { factor: 0.001, unit: "kilopascals" },
	FE: { factor: 0.25, unit: "pascals" },
};

export function getScaling(scalingId: string): Scaling {
	return SCALING_BY_ID[scalingId] ?? UNKNOWN_SCALING;
}

/** Returns the 16-bit patterns of the lowest and highest value that `scalingId` can express. */
export function getRawBounds(scalingId: string): { lowest: number; highest: number } {
	return scalingId >= FIRST_SIGNED_SCALING_ID ? { lowest: 0x8000, highest: 0x7fff } : { lowest: 0, highest: 0xffff };
}

export function scaleRawValue(rawValue: number, scalingId: string): number {
	const { factor, offset = 0 } = getScaling(scalingId);
	const isNegative = rawValue > getRawBounds(scalingId).highest;
	return (isNegative ? rawValue - 0x10000 : rawValue) * factor + offset;
}
