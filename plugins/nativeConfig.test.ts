import { execFileSync } from "node:child_process";
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { dependencies } from "../package.json";

const PROJECT_ROOT = path.join(__dirname, "..");
const CARPLAY_ENTITLEMENT = "com.apple.developer.carplay-driving-task";

/** Runs in a copy of the configuration, because Expo would read any generated ios/ and android/ directories. */
function introspectConfig(environment: { APP_VARIANT: string; ENABLE_CARPLAY: string }) {
	const directory = mkdtempSync(path.join(tmpdir(), "telltale-config-"));
	try {
		for (const name of ["package.json", "app.json", "app.config.js", "plugins"]) {
			cpSync(path.join(PROJECT_ROOT, name), path.join(directory, name), { recursive: true });
		}
		symlinkSync(path.join(PROJECT_ROOT, "node_modules"), path.join(directory, "node_modules"), "junction");
		const output = execFileSync(
			process.execPath,
			[require.resolve("expo/bin/cli"), "config", directory, "--type", "introspect", "--json"],
			{ encoding: "utf8", env: { ...process.env, ...environment, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" } },
		);
		const config = JSON.parse(output);
		return { config, ...config._internal.modResults };
	} finally {
		rmSync(directory, { recursive: true });
	}
}

/** Returns the permissions that Gradle merges in from the manifests of the direct dependencies. */
function readLibraryPermissions(): string[] {
	return Object.keys(dependencies).flatMap((packageName) => {
		// The car display library selects its "nonnav" manifest for every category except navigation.
		const manifestPath = ["AndroidManifest-nonnav.xml", "AndroidManifest.xml"]
			.map((fileName) => path.join(PROJECT_ROOT, "node_modules", packageName, "android/src/main", fileName))
			.find(existsSync);
		const manifest = manifestPath ? readFileSync(manifestPath, "utf8") : "";
		return [...manifest.matchAll(/<uses-permission\s+android:name="([^"]+)"/g)].map((match) => match[1]);
	});
}

let defaultBuild: ReturnType<typeof introspectConfig>;
let carPlayPreviewBuild: ReturnType<typeof introspectConfig>;

beforeAll(() => {
	defaultBuild = introspectConfig({ APP_VARIANT: "", ENABLE_CARPLAY: "" });
	carPlayPreviewBuild = introspectConfig({ APP_VARIANT: "preview", ENABLE_CARPLAY: "1" });
});

function getPermissionAttributesByName() {
	const elements = defaultBuild.android.manifest.manifest["uses-permission"];
	return Object.fromEntries(elements.map((element) => [element.$["android:name"], element.$]));
}

function getGradleProperty(key: string) {
	return defaultBuild.android.gradleProperties.find((property) => property.key === key)?.value;
}

describe("Android", () => {
	it("keeps only the permissions that the app uses", () => {
		const attributesByName = getPermissionAttributesByName();
		const declaredNames = new Set([...Object.keys(attributesByName), ...readLibraryPermissions()]);

		const mergedNames = [...declaredNames].filter((name) => attributesByName[name]?.["tools:node"] !== "remove");

		expect(mergedNames.sort()).toEqual([
			"android.permission.ACCESS_COARSE_LOCATION",
			"android.permission.ACCESS_FINE_LOCATION",
			"android.permission.ACCESS_NETWORK_STATE",
			"android.permission.BLUETOOTH",
			"android.permission.BLUETOOTH_ADMIN",
			"android.permission.BLUETOOTH_CONNECT",
			"android.permission.BLUETOOTH_SCAN",
			"android.permission.CHANGE_NETWORK_STATE",
			"android.permission.INTERNET",
			"android.permission.VIBRATE",
			"android.permission.WAKE_LOCK",
		]);
	});

	it.each(["ACCESS_COARSE_LOCATION", "ACCESS_FINE_LOCATION", "BLUETOOTH", "BLUETOOTH_ADMIN"])(
		"limits %s to Android 11 and earlier",
		(name) => {
			expect(getPermissionAttributesByName()[`android.permission.${name}`]).toMatchObject({
				"android:maxSdkVersion": "30",
				"tools:node": "replace",
			});
		},
	);

	it("declares that the Bluetooth scan derives no location", () => {
		const attributes = getPermissionAttributesByName()["android.permission.BLUETOOTH_SCAN"];

		expect(attributes["android:usesPermissionFlags"]).toBe("neverForLocation");
	});

	it("targets an SDK that needs no ACCESS_LOCAL_NETWORK request", () => {
		expect(Number(getGradleProperty("android.targetSdkVersion"))).toBeLessThan(37);
	});

	it("disables backup and device transfer", () => {
		expect(defaultBuild.android.manifest.manifest.application[0].$).toMatchObject({
			"android:allowBackup": "false",
			"android:fullBackupContent": "false",
			"android:dataExtractionRules": "@xml/data_extraction_rules",
		});
	});

	it("sets a non-navigation Android Auto category", () => {
		expect(getGradleProperty("ReactNativeAutoPlay_androidAutoAppCategory")).toBe("iot");
	});
});

describe("iOS", () => {
	it("has purpose strings for Bluetooth and the local network only", () => {
		const entries = Object.entries(defaultBuild.ios.infoPlist).filter(([key]) => key.endsWith("UsageDescription"));

		expect(Object.fromEntries(entries)).toEqual({
			NSBluetoothAlwaysUsageDescription: expect.stringContaining("diagnostic adapter"),
			NSBluetoothPeripheralUsageDescription: expect.stringContaining("diagnostic adapter"),
			NSLocalNetworkUsageDescription: expect.stringContaining("Wi-Fi diagnostic adapter"),
		});
	});

	it("declares no background mode", () => {
		expect(defaultBuild.ios.infoPlist.UIBackgroundModes).toBeUndefined();
	});

	it("declares no tracking and no collected data", () => {
		expect(defaultBuild.config.ios.privacyManifests).toMatchObject({
			NSPrivacyTracking: false,
			NSPrivacyCollectedDataTypes: [],
		});
	});

	it("needs no entitlement by default", () => {
		expect(defaultBuild.ios.entitlements).toEqual({});
	});

	it("has only the phone scene by default", () => {
		const { UISceneConfigurations } = defaultBuild.ios.infoPlist.UIApplicationSceneManifest;

		expect(Object.keys(UISceneConfigurations)).toEqual(["UIWindowSceneSessionRoleApplication"]);
	});

	it("adds the CarPlay entitlement with ENABLE_CARPLAY=1", () => {
		expect(carPlayPreviewBuild.ios.entitlements).toEqual({ [CARPLAY_ENTITLEMENT]: true });
	});

	it("adds the CarPlay scene beside the phone scene with ENABLE_CARPLAY=1", () => {
		expect(carPlayPreviewBuild.ios.infoPlist.UIApplicationSceneManifest).toMatchObject({
			UIApplicationSupportsMultipleScenes: true,
			UISceneConfigurations: {
				UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: "EXExpoAppSceneDelegate" }],
				CPTemplateApplicationSceneSessionRoleApplication: [{ UISceneDelegateClassName: "HeadUnitSceneDelegate" }],
			},
		});
	});
});

describe("variants", () => {
	it("builds production by default", () => {
		expect(defaultBuild.config).toMatchObject({
			name: "Telltale",
			ios: { bundleIdentifier: "app.telltale.obd" },
			android: { package: "app.telltale.obd" },
		});
	});

	it("gives APP_VARIANT=preview its own name and identifiers", () => {
		expect(carPlayPreviewBuild.config).toMatchObject({
			name: "Telltale Preview",
			scheme: "telltale-preview",
			ios: { bundleIdentifier: "app.telltale.obd.preview" },
			android: { package: "app.telltale.obd.preview" },
		});
	});
});
