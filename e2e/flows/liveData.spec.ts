import { expect } from "@playwright/test";
import { buildRecording, seedRecording } from "../../src/test/recordingBuilders";
import { test } from "../support/app";

const GESTURE_STEP_COUNT = 6;

test.use({ hasTouch: true });

function getChart(page) {
	return page.getByRole("img", { name: /^Chart/ });
}

async function openLiveData(app) {
	await app.launchApp({
		scenario: "misfire",
		latencyProfile: "ble30",
		seed: (storage, { id }) =>
			seedRecording(storage, buildRecording({ vehicleId: id }), {
				getValue: (pid, timeMs) => (timeMs > 12_000 && timeMs < 24_000 ? null : { "0C": 800, "05": 90 }[pid]),
			}),
	});
	await app.pressButton("Daily");
	await app.pressButton("Live Data");
}

async function openRecording(app) {
	await openLiveData(app);
	await app.pressButton("01:00 · 2 sensors");
}

/** Runs in the page. Returns the horizontal positions, from 0 to 1, of the pixels in the first series' blue. */
async function findBluePositions(pngBytes) {
	const image = await createImageBitmap(new Blob([new Uint8Array(pngBytes)]));
	const context = new OffscreenCanvas(image.width, image.height).getContext("2d");
	context.drawImage(image, 0, 0);
	const { data } = context.getImageData(0, 0, image.width, image.height);
	const positions = new Set();
	for (let offset = 0; offset < data.length; offset += 4) {
		if (data[offset + 2] - data[offset + 1] > 100) positions.add(((offset / 4) % image.width) / image.width);
	}
	return [...positions];
}

async function hasLineBetween(page, startPosition, endPosition) {
	const positions = await page.evaluate(findBluePositions, [...(await getChart(page).screenshot())]);
	return positions.some((position) => position > startPosition && position < endPosition);
}

/** Each of `drags` is one finger's `{ startX, endX, deltaY }`, with x from 0 to 1. Returns a function that lifts them. */
async function dragOnChart(page, drags) {
	await getChart(page).tap({ trial: true });
	const box = await getChart(page).boundingBox();
	const devTools = await page.context().newCDPSession(page);
	const dispatchTouch = (type, progress) =>
		devTools.send("Input.dispatchTouchEvent", {
			type,
			touchPoints: drags.map(({ startX, endX = startX, deltaY = 0 }, id) => ({
				id,
				x: box.x + box.width * (startX + (endX - startX) * progress),
				y: box.y + box.height / 2 + deltaY * progress,
			})),
		});

	// The first move is not delayed, so that a slow machine does not turn the drag into a long press.
	await Promise.all([dispatchTouch("touchStart", 0), dispatchTouch("touchMove", 1 / GESTURE_STEP_COUNT)]);
	for (let step = 2; step <= GESTURE_STEP_COUNT; step += 1) await dispatchTouch("touchMove", step / GESTURE_STEP_COUNT);
	return () => devTools.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}

async function readRangeSeconds(page) {
	const label = await getChart(page).getAttribute("aria-label");
	const [start, end] = [...label.matchAll(/(\d\d):(\d\d)/g)].map(
		([, minutes, seconds]) => 60 * minutes + Number(seconds),
	);
	return { start, span: end - start };
}

test("the live chart draws a line that scrolls in from the right", async ({ app, page }) => {
	await openLiveData(app);

	await expect.poll(() => hasLineBetween(page, 0.8, 0.85)).toBe(true);

	expect(await hasLineBetween(page, 0, 0.1)).toBe(false);
});

test("the live chart reads out the touched moment until the finger lifts", async ({ app, page }) => {
	await openLiveData(app);
	await app.getText("High: running lean").waitFor();

	const liftFingers = await dragOnChart(page, [{ startX: 0.95, endX: 0 }]);
	await expect(app.getText("No reading")).toBeVisible();

	await liftFingers();
	await expect(app.getText("No reading")).toBeHidden();
});

test("a vertical drag on the chart scrolls the screen", async ({ app, page }) => {
	await openLiveData(app);

	await dragOnChart(page, [{ startX: 0.5, deltaY: -200 }]);

	await expect(page.getByRole("heading", { name: "Live Data" })).not.toBeInViewport();
});

test("a replay draws a gap as a gap", async ({ app, page }) => {
	await openRecording(app);

	await expect.poll(() => hasLineBetween(page, 0, 0.15)).toBe(true);

	expect(await hasLineBetween(page, 0.22, 0.37)).toBe(false);
});

test("a tap moves the replay's cursor", async ({ app, page }) => {
	await openRecording(app);

	await getChart(page).tap({ position: { x: 20, y: 50 } });

	await expect(page.getByRole("timer")).toHaveText(/^00:04\.\d$/);
});

test("a pinch zooms the replay", async ({ app, page }) => {
	await openRecording(app);

	await dragOnChart(page, [
		{ startX: 0.45, endX: 0.02 },
		{ startX: 0.55, endX: 0.98 },
	]);

	await expect.poll(async () => (await readRangeSeconds(page)).span).toBeLessThan(40);
});

test("a horizontal drag pans the replay", async ({ app, page }) => {
	await openRecording(app);
	await app.pressButton("Zoom in");

	await dragOnChart(page, [{ startX: 0.95, endX: 0.05 }]);

	await expect.poll(() => readRangeSeconds(page)).toEqual({ start: 30, span: 30 });
});
