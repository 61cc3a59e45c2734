const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

const ANDROID_11_API_LEVEL = "30";

const LEGACY_PERMISSIONS = [
	"android.permission.ACCESS_COARSE_LOCATION",
	"android.permission.ACCESS_FINE_LOCATION",
	"android.permission.BLUETOOTH",
	"android.permission.BLUETOOTH_ADMIN",
];

/**
 * Limits the permissions that BLE needs up to Android 11 to those versions. react-native-ble-plx limits only its own
 * <uses-permission-sdk-23> elements, and the car display library merges in <uses-permission> elements with no limit.
 */
module.exports = function withLegacyBluetoothPermissions(config) {
	return withAndroidManifest(config, (modConfig) => {
		const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
		manifest["uses-permission"] = [
			...manifest["uses-permission"].filter((element) => !LEGACY_PERMISSIONS.includes(element.$["android:name"])),
			...LEGACY_PERMISSIONS.map((name) => ({
				$: { "android:name": name, "android:maxSdkVersion": ANDROID_11_API_LEVEL, "tools:node": "replace" },
			})),
		];
		return modConfig;
	});
};
