const { cp } = require("node:fs/promises");
const path = require("node:path");
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");

function withRulesResource(config) {
	return withDangerousMod(config, [
		"android",
		async (modConfig) => {
			await cp(
				path.join(__dirname, "dataExtractionRules.xml"),
				path.join(modConfig.modRequest.platformProjectRoot, "app/src/main/res/xml/data_extraction_rules.xml"),
			);
			return modConfig;
		},
	]);
}

/** From Android 12, allowBackup="false" stops cloud backup but not device-to-device transfer. These rules stop both. */
module.exports = function withDataExtractionRules(config) {
	return withAndroidManifest(withRulesResource(config), (modConfig) => {
		const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
		application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules";
		application.$["android:fullBackupContent"] = "false";
		return modConfig;
	});
};
