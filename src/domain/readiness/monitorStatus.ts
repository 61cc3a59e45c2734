import { z } from "zod";

export const CONTINUOUS_MONITORS = ["misfire", "fuelSystem", "components"] as const;

export const SPARK_MONITORS = [
	"catalyst",
	"heatedCatalyst",
	"evaporativeSystem",
	"secondaryAir",
	"acRefrigerant",
	"oxygenSensor",
	"oxygenSensorHeater",
	"egr",
] as const;

export const COMPRESSION_MONITORS = [
	"nmhcCatalyst",
	"noxAftertreatment",
	"boostPressure",
	"exhaustGasSensor",
	"particulateFilter",
	"egr",
] as const;

export const NON_CONTINUOUS_MONITORS: MonitorName[] = [...SPARK_MONITORS, ...COMPRESSION_MONITORS];

const monitorNameSchema = z.enum([...CONTINUOUS_MONITORS, ...SPARK_MONITORS, ...COMPRESSION_MONITORS]);
const monitorStateSchema = z.enum(["complete", "incomplete", "unsupported"]);

/** Service 01 PID 01, merged over all ECUs. */
export const monitorStatusSchema = z.object({
	milOn: z.boolean(),
	dtcCount: z.int(),
	ignitionType: z.enum(["spark", "compression"]),
	/** The continuous monitors and the set that `ignitionType` selects. */
	monitors: z.partialRecord(monitorNameSchema, monitorStateSchema),
});

export type MonitorName = z.infer<typeof monitorNameSchema>;
export type MonitorState = z.infer<typeof monitorStateSchema>;
export type MonitorStatus = z.infer<typeof monitorStatusSchema>;
