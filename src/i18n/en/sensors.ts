import { airSensors } from "./sensorGroups/airSensors";
import { engineSensors } from "./sensorGroups/engineSensors";
import { exhaustSensors } from "./sensorGroups/exhaustSensors";
import { fuelSensors } from "./sensorGroups/fuelSensors";

/** Keyed by PID. */
export const sensors = { ...airSensors, ...engineSensors, ...exhaustSensors, ...fuelSensors } as const;
