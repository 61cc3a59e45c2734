import { existsSync } from "node:fs";
import path from "node:path";
import { defineConfig } from "@playwright/test";

const BASE_URL = "http://localhost:8081";
const REGULAR_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 640 };

function findChromium(): string | undefined {
	const directories: string[] = process.env.PATH?.split(path.delimiter) ?? [];
	return process.env.CHROMIUM_PATH ?? directories.map((directory) => path.join(directory, "chromium")).find(existsSync);
}

const screenshotProjects = (["light", "dark"] as const).flatMap((colorScheme) =>
	[REGULAR_PHONE, SMALL_PHONE].map((viewport) => ({
		name: `screenshots-${colorScheme}-${viewport.width}`,
		testDir: "e2e/screenshots",
		use: { colorScheme, viewport, deviceScaleFactor: 2 },
	})),
);

const largeTextProject = {
	name: "screenshots-large-text",
	testDir: "e2e/screenshots",
	// A browser reports no font scale, so the width is what selects the single-column layouts that large text gets.
	use: { viewport: { width: 348, height: 760 }, deviceScaleFactor: 2, textScale: 2 },
};

export default defineConfig({
	// The first test waits for Metro's first bundle.
	timeout: 300_000,
	expect: { timeout: 20_000 },
	reporter: "list",
	use: {
		baseURL: BASE_URL,
		viewport: REGULAR_PHONE,
		actionTimeout: 20_000,
		// Without a GPU, software compositing is much faster than emulating one. WebGL still works.
		launchOptions: { executablePath: findChromium(), args: ["--disable-gpu-compositing"] },
	},
	projects: [{ name: "flows", testDir: "e2e/flows" }, ...screenshotProjects, largeTextProject],
	webServer: {
		command: "npm run dev -- --localhost",
		url: `${BASE_URL}/status`,
		// Turns off Bonjour advertising, LAN discovery and the DevTools download.
		env: { EXPO_UNSTABLE_HEADLESS: "1" },
		reuseExistingServer: !process.env.CI,
		timeout: 180_000,
	},
});
