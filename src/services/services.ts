import type { DeviceLocale } from "@/domain/settings/deviceLocale";
import type { Settings } from "@/domain/settings/settings";
import type { AdapterLink } from "./adapterLink/adapterLink";
import type { CarDisplay } from "./carDisplay/carDisplay";
import type { Entitlement } from "./entitlement/entitlement";
import type { FileService } from "./files/fileService";
import type { KeyValueStore } from "./keyValueStore";

export type SettingsPage = "app" | "bluetooth" | "location";

/** Everything that the app needs from the phone. The entry point passes it to `App`. */
export interface Services {
	adapterLink: AdapterLink;
	carDisplay: CarDisplay;
	entitlement: Entitlement;
	files: FileService;
	keyValueStore: KeyValueStore;
	locale: DeviceLocale;
	/** Returns a random UUID. */
	createId(): string;
	openSystemSettings(page: SettingsPage): Promise<void>;
	/** Applies `theme` to the system's own views, such as the share sheet. */
	setNativeTheme(theme: Settings["theme"]): void;
}
