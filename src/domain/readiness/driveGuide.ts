import type { MonitorName } from "./monitorStatus";

type DriveStep =
	| "setFuelLevel"
	| "coldSoak"
	| "idle"
	| "warmUp"
	| "cruise"
	| "longCruise"
	| "accelerate"
	| "coast"
	| "townDriving"
	| "rest"
	| "repeatUntilRegeneration";

/** An enabling condition that a sensor can confirm before the drive. */
export type SensorCondition = "fuelLevel" | "coldEngine" | "ambientTemperature";

interface DriveGuide {
	conditions: SensorCondition[];
	steps: DriveStep[];
}

const CONTINUOUS_MONITOR_GUIDE: DriveGuide = { conditions: [], steps: ["warmUp", "cruise", "townDriving"] };
const COLD_START_GUIDE: DriveGuide = { conditions: ["coldEngine"], steps: ["coldSoak", "idle", "cruise"] };
const DECELERATION_GUIDE: DriveGuide = { conditions: [], steps: ["warmUp", "cruise", "coast"] };
const ACCELERATION_GUIDE: DriveGuide = { conditions: [], steps: ["warmUp", "accelerate", "coast"] };
const REGENERATION_GUIDE: DriveGuide = { conditions: [], steps: ["warmUp", "longCruise", "repeatUntilRegeneration"] };

/** Typical drive cycles. Each manufacturer defines its own exact enabling conditions. */
export const DRIVE_GUIDES: Record<MonitorName, DriveGuide> = {
	misfire: CONTINUOUS_MONITOR_GUIDE,
	fuelSystem: CONTINUOUS_MONITOR_GUIDE,
	components: CONTINUOUS_MONITOR_GUIDE,
	catalyst: { conditions: [], steps: ["warmUp", "cruise", "coast", "townDriving"] },
	heatedCatalyst: COLD_START_GUIDE,
	evaporativeSystem: {
		conditions: ["fuelLevel", "coldEngine", "ambientTemperature"],
		steps: ["setFuelLevel", "coldSoak", "idle", "cruise", "townDriving", "rest"],
	},
	secondaryAir: COLD_START_GUIDE,
	acRefrigerant: { conditions: [], steps: ["warmUp", "longCruise", "coast", "townDriving"] },
	oxygenSensor: DECELERATION_GUIDE,
	oxygenSensorHeater: COLD_START_GUIDE,
	egr: DECELERATION_GUIDE,
	nmhcCatalyst: REGENERATION_GUIDE,
	noxAftertreatment: { conditions: [], steps: ["warmUp", "longCruise"] },
	boostPressure: ACCELERATION_GUIDE,
	exhaustGasSensor: ACCELERATION_GUIDE,
	particulateFilter: REGENERATION_GUIDE,
};
