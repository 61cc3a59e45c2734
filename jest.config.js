const nodeProject = {
	displayName: "node",
	testEnvironment: "node",
	testMatch: ["<rootDir>/{src,dev,plugins}/**/*.test.ts"],
	moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
};

function createPhoneProject(platform) {
	return {
		displayName: platform,
		preset: `jest-expo/${platform}`,
		testMatch: ["<rootDir>/{src,dev}/**/*.test.tsx"],
		resolver: "react-native-worklets/jest/resolver.js",
		setupFiles: ["react-native-gesture-handler/jestSetup.js", "@shopify/react-native-skia/jestSetup.js"],
		setupFilesAfterEnv: ["<rootDir>/jest.setup.js"],
		transform: { "\\.mjs$": "babel-jest" },
		transformIgnorePatterns: [
			"/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|@shopify|@gorhom|@rn-primitives|lucide-react-native))",
			"/node_modules/react-native-reanimated/plugin/",
			"/node_modules/@react-native/babel-preset/",
		],
	};
}

module.exports = {
	projects: [nodeProject, createPhoneProject("ios"), createPhoneProject("android")],
	// With an empty transform cache, the first render of a test file compiles React Native's lazy modules.
	testTimeout: 180_000,
	// Each screen test file loads the whole app, so a worker that is never replaced grows to gigabytes.
	workerIdleMemoryLimit: "600MB",
};
