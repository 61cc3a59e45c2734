// Applies the two build-time environment variables, APP_VARIANT and ENABLE_CARPLAY, to app.json.

/** Each variant has its own application identifier, so all three can be installed side by side. */
const SUFFIXES_BY_VARIANT = {
	development: { name: " Dev", identifier: ".dev", scheme: "-dev" },
	preview: { name: " Preview", identifier: ".preview", scheme: "-preview" },
	production: { name: "", identifier: "", scheme: "" },
};

function getVariantSuffixes(variant) {
	if (Object.hasOwn(SUFFIXES_BY_VARIANT, variant)) return SUFFIXES_BY_VARIANT[variant];
	throw new Error(`APP_VARIANT="${variant}" is not one of: ${Object.keys(SUFFIXES_BY_VARIANT).join(", ")}`);
}

module.exports = function createAppConfig({ config }) {
	const suffixes = getVariantSuffixes(process.env.APP_VARIANT || "production");
	const isCarPlayEnabled = process.env.ENABLE_CARPLAY === "1";
	return {
		...config,
		name: config.name + suffixes.name,
		scheme: config.scheme + suffixes.scheme,
		ios: { ...config.ios, bundleIdentifier: config.ios.bundleIdentifier + suffixes.identifier },
		android: { ...config.android, package: config.android.package + suffixes.identifier },
		plugins: [["./plugins/withCarDisplay", { isCarPlayEnabled }], ...config.plugins],
	};
};
