import { waitForMs } from "./abort";

const RENDER_DELAY_MS = 50;

/** Lets a spinner render before work that blocks the JavaScript thread. */
export function waitForRender(): Promise<void> {
	return waitForMs(RENDER_DELAY_MS);
}
