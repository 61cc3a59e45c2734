import { test as baseTest, expect } from "@playwright/test";
import { seedStorage } from "../../src/test/seedStorage";
import { findLayoutProblems, measureScrollOverflow, scaleText } from "./pageScripts";

const SAFE_AREA_INSETS = { regular: { top: 47, bottom: 34 }, small: { top: 24, bottom: 0 } };
const LAUNCH_TIMEOUT_MS = 240_000;
const ANIMATION_DURATION_MS = 700;

/** Console output of the browser's software renderer and of libraries that run on react-native-web. */
const THIRD_PARTY_WARNINGS = [
	/WebGL|GL Driver/,
	/props\.pointerEvents is deprecated/,
	/"shadow\*" style props are deprecated/,
];

function createAppDriver(page, projectName) {
	const getScreenshotPath = (name) => `screenshots/${projectName.replace("screenshots-", "")}/${name}.png`;

	return {
		/** Takes the options of `seedStorage` and of `createFakeServices`. */
		async launchApp({ latencyProfile, locale, isLocked, ...storageOptions } = {}) {
			const { keyValueStore } = seedStorage(storageOptions);
			const storedEntries = keyValueStore.getAllKeys().map((key) => [key, keyValueStore.getString(key)]);
			await page.addInitScript(
				(options) => {
					globalThis.browserTestOptions = options;
				},
				{ storedEntries, latencyProfile, locale, isLocked },
			);
			await page.goto("/");
			await page.getByRole("heading").first().waitFor({ timeout: LAUNCH_TIMEOUT_MS });
		},

		/** `callback` runs in the page with the fake services' controls, so it cannot use the test's variables. */
		runWithControls: (callback) => page.evaluate(`(${callback})(globalThis.fakeControls)`),

		getText: (text) => page.getByText(text, { exact: true }).filter({ visible: true }).first(),
		pressButton: (name) => page.getByRole("button", { name }).last().click(),
		selectOption: (name) => page.getByRole("radio", { name }).last().click(),
		openTab: (name) => page.getByRole("tab", { name }).click(),
		enterText: (label, text) => page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text),

		/** Also checks the screen with `findLayoutProblems`. */
		async saveScreenshot(name) {
			await page.waitForTimeout(ANIMATION_DURATION_MS);
			await page.screenshot({ path: getScreenshotPath(name) });
			expect.soft(await page.evaluate(findLayoutProblems), name).toEqual([]);
		},

		/** Stretches the phone until nothing scrolls. */
		async saveFullScreenshot(name) {
			const viewport = page.viewportSize();
			const overflow = await page.evaluate(measureScrollOverflow);
			await page.setViewportSize({ ...viewport, height: viewport.height + overflow });
			await this.saveScreenshot(name);
			await page.setViewportSize(viewport);
		},
	};
}

/** Playwright's `test` with an `app` driver. A warning or error in the browser console fails the test. */
export const test = baseTest.extend({
	textScale: [1, { option: true }],
	app: async ({ page, textScale }, use, testInfo) => {
		const consoleProblems = [];
		page.on("pageerror", (error) => consoleProblems.push(error.message));
		page.on("console", (message) => {
			const isProblem = message.type() === "warning" || message.type() === "error";
			if (isProblem && !THIRD_PARTY_WARNINGS.some((pattern) => pattern.test(message.text())))
				consoleProblems.push(message.text());
		});

		// Without Metro's socket, saving a source file does not reload the page during a test.
		await page.routeWebSocket(/.*/, () => {});
		const devTools = await page.context().newCDPSession(page);
		const insets = SAFE_AREA_INSETS[page.viewportSize().width < 360 ? "small" : "regular"];
		await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets });
		if (textScale !== 1) await page.addInitScript(scaleText, textScale);

		await use(createAppDriver(page, testInfo.project.name));
		expect(consoleProblems).toEqual([]);
	},
});
