import type { DeviceLocale } from "@/domain/settings/deviceLocale";
import type { AdapterLink } from "./adapterLink/adapterLink";
import type { CarDisplay } from "./carDisplay/carDisplay";
import type { Entitlement } from "./entitlement/entitlement";
import type { FileService } from "./files/fileService";
import type { KeyValueStore } from "./keyValueStore";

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
	openSystemSettings(): Promise<void>;
}
