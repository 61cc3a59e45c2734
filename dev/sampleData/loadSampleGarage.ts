import { millisecondsInDay } from "date-fns/constants";
import type { KeyValueStore } from "@/services/keyValueStore";
import { parseStorageKey } from "@/storage/keyIndex";
import { findRememberedAdapter } from "@/storage/queries";
import { APP_OWNER_ID } from "@/storage/repositories";
import { createStorage } from "@/storage/storage";
import { createAppContext } from "@/stores/appContext";
import { createSettingsStore } from "@/stores/settingsStore";
import { createFakeServices } from "../services/createFakeServices";
import { overrideEngineEcu, SCENARIOS } from "../simulator/scenarios/scenarios";
import { SAMPLE_ACTIONS } from "./sampleActions";
import { SAMPLE_VEHICLES, type SampleVehicle } from "./sampleVehicles";
import { buildScenarioAdapter, buildScenarioVehicle } from "./scenarioRecords";

const ISO_TIMESTAMP_PATTERN = /\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z/g;

/** Adds the sample vehicles to `keyValueStore`, replacing earlier copies. A running app must restart to see them. */
export async function loadSampleGarage(keyValueStore: KeyValueStore): Promise<void> {
	const histories = await Promise.all(SAMPLE_VEHICLES.map(simulateHistory));
	const storage = createStorage(keyValueStore);
	for (const { id } of SAMPLE_VEHICLES) storage.removeOwner(id);
	for (const [key, value] of histories.flatMap(listEntries)) {
		if (parseStorageKey(key).ownerId !== APP_OWNER_ID) keyValueStore.set(key, value);
	}
	const [{ scenarioName, id }] = SAMPLE_VEHICLES;
	if (!findRememberedAdapter(storage)) storage.adapters.save(buildScenarioAdapter(scenarioName, id));
}

/** Runs the app's stores through each session against a separate simulator, and returns what they saved. */
async function simulateHistory({ scenarioName, sessions, ...details }: SampleVehicle): Promise<KeyValueStore> {
	const { services, controls } = createFakeServices();
	const simulator = controls.getSimulator(scenarioName);
	const storage = createStorage(services.keyValueStore);
	storage.vehicles.save({ ...buildScenarioVehicle(scenarioName, details.id), ...details });
	storage.adapters.save(buildScenarioAdapter(scenarioName, details.id));
	createSettingsStore(storage, services.locale).updateSettings({ isLogEnabled: false });

	for (const [index, { ageDays, engineEcu, actions }] of sessions.entries()) {
		if (engineEcu) simulator.swapVehicle(overrideEngineEcu(SCENARIOS[scenarioName], engineEcu));
		const context = createAppContext(services);
		for (const action of actions) {
			await SAMPLE_ACTIONS[action]({ context, vehicleId: details.id, car: simulator.vehicle });
		}
		context.connectionStore.disconnectAdapter();
		backdateRecords(services.keyValueStore, ageDays - (sessions[index + 1]?.ageDays ?? 0));
	}
	return services.keyValueStore;
}

/** The stores read the real clock, so elapsed time is simulated by moving every saved timestamp back. */
function backdateRecords(keyValueStore: KeyValueStore, dayCount: number): void {
	function backdateText(text: string): string {
		return text.replace(ISO_TIMESTAMP_PATTERN, (timestamp) =>
			new Date(Date.parse(timestamp) - Math.round(dayCount * millisecondsInDay)).toISOString(),
		);
	}

	const entries = listEntries(keyValueStore);
	keyValueStore.clearAll();
	for (const [key, value] of entries) keyValueStore.set(backdateText(key), backdateText(value));
}

function listEntries(keyValueStore: KeyValueStore): [key: string, value: string][] {
	return keyValueStore.getAllKeys().map((key) => [key, keyValueStore.getString(key) ?? ""]);
}
