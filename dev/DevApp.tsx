import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { App } from "@/App";
import { createDevServices } from "./createDevServices";
import { DevPanel } from "./panel/DevPanel";

const { services, controls } = createDevServices();
const hasPanel = globalThis.browserTestOptions === undefined;

export function DevApp(): ReactNode {
	const [launchCount, setLaunchCount] = useState(0);
	return (
		<>
			<App key={launchCount} services={services} />
			{hasPanel && (
				// In a browser, an open dialog disables pointer events outside itself and hides all but live regions.
				<View aria-live="polite" style={styles.panelLayer}>
					<DevPanel services={services} controls={controls} onRestartApp={() => setLaunchCount((count) => count + 1)} />
				</View>
			)}
		</>
	);
}

const styles = StyleSheet.create({
	panelLayer: { position: "absolute", inset: 0, pointerEvents: "box-none" },
});
