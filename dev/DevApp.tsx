import { type ReactNode, useState } from "react";
import { App } from "@/App";
import { createDevServices } from "./createDevServices";
import { DevPanel } from "./panel/DevPanel";
import { PanelLayer } from "./panel/PanelLayer";

const { services, controls } = createDevServices();
const hasPanel = globalThis.browserTestOptions === undefined;

export function DevApp(): ReactNode {
	const [launchCount, setLaunchCount] = useState(0);
	return (
		<>
			<App key={launchCount} services={services} />
			{hasPanel && (
				<PanelLayer>
					<DevPanel services={services} controls={controls} onRestartApp={() => setLaunchCount((count) => count + 1)} />
				</PanelLayer>
			)}
		</>
	);
}
