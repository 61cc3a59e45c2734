import { randomUUID } from "node:crypto";
import { createStorage } from "@/storage/storage";
import { buildScenarioAdapter, buildScenarioVehicle } from "../../dev/sampleData/scenarioRecords";
import { createMemoryKeyValueStore } from "../../dev/services/fakeKeyValueStore";

/**
 * Returns the storage of a phone before the app starts. It is empty unless `scenario` names a simulated car: then the
 * car is saved as "Daily", with the overrides in `vehicle`, and its adapter is remembered unless `hasAdapter` is false.
 * `seed(storage, vehicle)` saves further records.
 */
export function seedStorage({
	scenario,
	vehicle: overrides,
	hasAdapter = true,
	seed,
	keyValueStore = createMemoryKeyValueStore(),
} = {}) {
	const storage = createStorage(keyValueStore);
	const vehicle = scenario && { ...buildScenarioVehicle(scenario, randomUUID()), nickname: "Daily", ...overrides };
	if (scenario) storage.vehicles.save(vehicle);
	if (scenario && hasAdapter) storage.adapters.save(buildScenarioAdapter(scenario, randomUUID()));
	seed?.(storage, vehicle);
	return { keyValueStore, vehicle };
}
