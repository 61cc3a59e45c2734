const { spawnSync } = require("node:child_process");
const { copyFileSync } = require("node:fs");
const path = require("node:path");

// In a browser, Skia draws with CanvasKit, which public/index.html loads.
for (const fileName of ["canvaskit.js", "canvaskit.wasm"]) {
	copyFileSync(require.resolve(`canvaskit-wasm/bin/full/${fileName}`), path.join(__dirname, "public", fileName));
}

const { status } = spawnSync(
	process.execPath,
	[require.resolve("expo/bin/cli"), "start", __dirname, "--dev-client", ...process.argv.slice(2)],
	// A lazy chunk's URL cannot leave this directory, so EXPO_NO_METRO_LAZY keeps src/ in the main bundle.
	{ stdio: "inherit", env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_NO_METRO_LAZY: "1" } },
);
process.exit(status ?? 1);
