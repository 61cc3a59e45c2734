// The configuration of `npm run test:faults`. It sets the variable, because Windows has no `NAME=value command`.
process.env.FULL_FAULT_RUN = "1";

module.exports = {
	rootDir: "../../..",
	testMatch: ["<rootDir>/src/test/faultInjection/**/*.test.ts"],
	moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
	maxWorkers: 2,
	testTimeout: 600_000,
	// For speed: the web target keeps native async functions, and each global lookup is slow in Jest's sandbox.
	transform: { "\\.ts$": ["babel-jest", { caller: { platform: "web" } }] },
	sandboxInjectedGlobals: ["Array", "JSON", "Map", "Math", "Number", "Object", "Promise", "Set", "String", "Symbol"],
};
