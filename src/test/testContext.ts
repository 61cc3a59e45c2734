import { loadCatalog } from "@/domain/catalog/catalog";
import { createAppContext } from "@/stores/appContext";
import { createFakeServices } from "../../dev/services/createFakeServices";
import { seedStorage } from "./seedStorage";

let sharedCatalog = null;

/** Takes the options of `seedStorage` and of `createFakeServices`. */
export function createTestServices(options = {}) {
	const { keyValueStore, vehicle } = seedStorage(options);
	const { services, controls } = createFakeServices({ ...options, keyValueStore });
	return {
		services,
		controls,
		keyValueStore,
		vehicle,
		simulator: controls.getSimulator(options.scenario ?? "misfire"),
	};
}

/** The app without its screens, for tests of the stores. */
export function createTestContext(options = {}) {
	sharedCatalog ??= loadCatalog();
	const testServices = createTestServices(options);
	return { ...testServices, context: createAppContext(testServices.services, sharedCatalog) };
}
