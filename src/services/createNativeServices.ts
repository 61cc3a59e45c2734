import { HybridAutoPlay, ListTemplate } from "@iternio/react-native-auto-play";
import { randomUUID } from "expo-crypto";
import { getLocales } from "expo-localization";
import { Appearance, AppState, Platform } from "react-native";
import { BleManager } from "react-native-ble-plx";
import { createMMKV } from "react-native-mmkv";
import { requestMultiple } from "react-native-permissions";
import TcpSocket from "react-native-tcp-socket";
import { createAdapterLink } from "./adapterLink/createAdapterLink";
import { createCarDisplay } from "./carDisplay/createCarDisplay";
import { createPaidAppEntitlement } from "./entitlement/paidAppEntitlement";
import { createNativeFileService } from "./files/nativeFileService";
import type { Services } from "./services";
import { openSystemSettings } from "./systemSettings";

export function createNativeServices(): Services {
	const [{ regionCode, measurementSystem, temperatureUnit }] = getLocales();
	return {
		adapterLink: createAdapterLink({
			createBleManager: () => new BleManager(),
			createConnection: TcpSocket.createConnection,
			requestPermissions: requestMultiple,
			platform: Platform,
			appState: AppState,
		}),
		carDisplay: createCarDisplay({ HybridAutoPlay, ListTemplate }),
		entitlement: createPaidAppEntitlement(),
		files: createNativeFileService(),
		keyValueStore: createMMKV({ id: "telltale" }),
		locale: { regionCode, measurementSystem, temperatureUnit },
		createId: randomUUID,
		openSystemSettings,
		setNativeTheme: (theme) => Appearance.setColorScheme(theme === "system" ? "unspecified" : theme),
	};
}
