import { getLocales } from "expo-localization";
import { createMMKV } from "react-native-mmkv";
import { createFakeServices, type FakeControls, type FakeServicesOptions } from "./services/createFakeServices";
import { createMemoryKeyValueStore } from "./services/fakeKeyValueStore";

declare global {
	/** Set by a browser test before the page loads. */
	var browserTestOptions: (FakeServicesOptions & { storedEntries: [string, string][] }) | undefined;
	/** Lets a browser test operate the simulated phone and car. */
	var fakeControls: FakeControls | undefined;
}

export function createDevServices(): ReturnType<typeof createFakeServices> {
	const testOptions = globalThis.browserTestOptions;
	if (!testOptions) {
		return createFakeServices({
			keyValueStore: createMMKV({ id: "telltale-dev" }),
			latencyProfile: "ble30",
			locale: getLocales()[0],
		});
	}

	const keyValueStore = createMemoryKeyValueStore();
	for (const [key, value] of testOptions.storedEntries) keyValueStore.set(key, value);
	const fakes = createFakeServices({ ...testOptions, keyValueStore });
	globalThis.fakeControls = fakes.controls;
	return fakes;
}
