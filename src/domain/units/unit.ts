import { z } from "zod";

/** The metric units in which values are decoded and stored. */
export const unitSchema = z.enum([
	"percent",
	"celsius",
	"rpm",
	"kilometres",
	"kilometresPerHour",
	"kilopascals",
	"pascals",
	"degrees",
	"gramsPerSecond",
	"litresPerHour",
	"newtonMetres",
	"volts",
	"millivolts",
	"amperes",
	"milliamperes",
	"milliseconds",
	"seconds",
	"minutes",
	"ratio",
	"count",
]);

export type Unit = z.infer<typeof unitSchema>;
