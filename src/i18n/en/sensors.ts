import { airSensors } from "./sensorGroups/airSensors";
import { engineSensors } from "./sensorGroups/engineSensors";
import { exhaustSensors } from "./sensorGroups/exhaustSensors";
import { fuelSensors } from "./sensorGroups/fuelSensors";
import { oxygenSensors } from "./sensorGroups/oxygenSensors";

/** Keyed by PID. A tile shows `shortName`. The optional `abbreviation` is only searched. */
export const sensors = {
	...airSensors,
	...engineSensors,
	...exhaustSensors,
	...fuelSensors,
	...oxygenSensors,
} as const;
