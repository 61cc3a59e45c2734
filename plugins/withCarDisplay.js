const { AndroidConfig, withEntitlementsPlist, withGradleProperties, withInfoPlist } = require("expo/config-plugins");

const CARPLAY_SCENE = {
	UISceneClassName: "CPTemplateApplicationScene",
	UISceneConfigurationName: "CarPlayHeadUnit",
	UISceneDelegateClassName: "HeadUnitSceneDelegate",
};

/** Android Auto has no diagnostics category. The library's default, "navigation", would add map permissions. */
function withAndroidAutoCategory(config) {
	return withGradleProperties(config, (modConfig) => {
		modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
			modConfig.modResults,
			"ReactNativeAutoPlay_androidAutoAppCategory",
			"iot",
		);
		return modConfig;
	});
}

function withCarPlayEntitlement(config) {
	return withEntitlementsPlist(config, (modConfig) => {
		modConfig.modResults["com.apple.developer.carplay-driving-task"] = true;
		return modConfig;
	});
}

function withCarPlayScene(config) {
	return withInfoPlist(config, (modConfig) => {
		const { UISceneConfigurations } = modConfig.modResults.UIApplicationSceneManifest;
		modConfig.modResults.UIApplicationSceneManifest = {
			UIApplicationSupportsMultipleScenes: true,
			UISceneConfigurations: {
				...UISceneConfigurations,
				CPTemplateApplicationSceneSessionRoleApplication: [CARPLAY_SCENE],
			},
		};
		return modConfig;
	});
}

/**
 * Configures @iternio/react-native-auto-play. CarPlay is optional because signing fails until Apple grants its
 * entitlement. List this plugin before expo-build-properties: mods run in reverse order, and it extends that
 * plugin's scene manifest.
 */
module.exports = function withCarDisplay(config, { isCarPlayEnabled }) {
	const androidAutoConfig = withAndroidAutoCategory(config);
	return isCarPlayEnabled ? withCarPlayScene(withCarPlayEntitlement(androidAutoConfig)) : androidAutoConfig;
};
