import { z } from "zod";
import type { DeviceLocale } from "./deviceLocale";

export const settingsSchema = z.object({
	distanceUnit: z.enum(["kilometres", "miles"]),
	temperatureUnit: z.enum(["celsius", "fahrenheit"]),
	theme: z.enum(["system", "light", "dark"]),
	isHapticsEnabled: z.boolean(),
	isLogEnabled: z.boolean(),
	/** The vehicle on the car's display. Null selects the one that was scanned last. */
	carDisplayVehicleId: z.uuid().nullable(),
});

export type Settings = z.infer<typeof settingsSchema>;
export type UnitPreferences = Pick<Settings, "distanceUnit" | "temperatureUnit">;

export function getDefaultSettings({ measurementSystem, temperatureUnit }: DeviceLocale): Settings {
	return {
		distanceUnit: measurementSystem === "us" || measurementSystem === "uk" ? "miles" : "kilometres",
		temperatureUnit: temperatureUnit ?? "celsius",
		theme: "system",
		isHapticsEnabled: true,
		isLogEnabled: true,
		carDisplayVehicleId: null,
	};
}
