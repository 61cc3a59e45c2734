import { registerRootComponent } from "expo";
import { lazy, Suspense } from "react";

declare global {
	/** Set by public/index.html; undefined on iOS and Android. */
	var canvasKitPromise: Promise<void> | undefined;
}

// Skia reads globalThis.CanvasKit when its module is evaluated, so the app is imported after CanvasKit loads.
const DevApp = lazy(async () => {
	await globalThis.canvasKitPromise;
	return { default: (await import("./DevApp")).DevApp };
});

registerRootComponent(() => (
	<Suspense>
		<DevApp />
	</Suspense>
));
