import type { DeviceLocale } from "@/domain/settings/deviceLocale";
import { createEmitter } from "@/lib/emitter";
import { createCarDisplay } from "@/services/carDisplay/createCarDisplay";
import type { KeyValueStore } from "@/services/keyValueStore";
import type { Services } from "@/services/services";
import type { LatencyProfile } from "../simulator/link/latency";
import { type AdapterControls, createFakeAdapterLink } from "./fakeAdapterLink";
import { createFakeEntitlement, type EntitlementControls } from "./fakeEntitlement";
import { createFakeFileService, type FileControls } from "./fakeFileService";
import { createFakeHeadUnit, type HeadUnitControls } from "./fakeHeadUnit";
import { createFakeKeyValueStore, createMemoryKeyValueStore, type StorageControls } from "./fakeKeyValueStore";

const DEFAULT_LOCALE: DeviceLocale = { regionCode: "GB", measurementSystem: "metric", temperatureUnit: "celsius" };

export interface FakeServicesOptions {
	keyValueStore?: KeyValueStore;
	latencyProfile?: LatencyProfile;
	locale?: DeviceLocale;
	/** Locks the app until it is purchased. */
	isLocked?: boolean;
}

export interface FakeControls
	extends AdapterControls,
		EntitlementControls,
		FileControls,
		HeadUnitControls,
		StorageControls {
	getSettingsOpenCount(): number;
	/** Returns a function that removes `listener`. */
	onSettingsOpened(listener: () => void): () => void;
}

/** Imports no React Native module, so plain Node tests can use it. */
export function createFakeServices({
	keyValueStore = createMemoryKeyValueStore(),
	latencyProfile = "none",
	locale = DEFAULT_LOCALE,
	isLocked = false,
}: FakeServicesOptions = {}): { services: Services; controls: FakeControls } {
	const fakeLink = createFakeAdapterLink(latencyProfile);
	const fakeEntitlement = createFakeEntitlement(isLocked);
	const fakeFiles = createFakeFileService();
	const fakeHeadUnit = createFakeHeadUnit();
	const fakeStorage = createFakeKeyValueStore(keyValueStore);
	const settingsOpened = createEmitter();
	let settingsOpenCount = 0;

	return {
		services: {
			adapterLink: fakeLink.adapterLink,
			carDisplay: createCarDisplay(fakeHeadUnit.autoPlay),
			entitlement: fakeEntitlement.entitlement,
			files: fakeFiles.files,
			keyValueStore: fakeStorage.keyValueStore,
			locale,
			createId: createRandomUuid,
			// The fakes show no system views.
			setNativeTheme: () => {},
			openSystemSettings: async () => {
				settingsOpenCount += 1;
				settingsOpened.emit();
			},
		},
		controls: {
			...fakeLink.controls,
			...fakeEntitlement.controls,
			...fakeFiles.controls,
			...fakeHeadUnit.controls,
			...fakeStorage.controls,
			getSettingsOpenCount: () => settingsOpenCount,
			onSettingsOpened: settingsOpened.subscribe,
		},
	};
}

/** `crypto.randomUUID` is missing on Hermes and on a page served over plain HTTP, where the dev entry also runs. */
function createRandomUuid(): string {
	return "xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx".replace(/x/g, () => Math.floor(Math.random() * 16).toString(16));
}
