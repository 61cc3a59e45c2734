import { type ReactNode, useEffect, useState } from "react";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Sheet } from "@/components/ui/Sheet";
import type { Services } from "@/services/services";
import type { FakeControls } from "../services/createFakeServices";
import type { SharedFile } from "../services/fakeFileService";
import { AppTab } from "./AppTab";
import { CarTab } from "./CarTab";
import { DisplayTab } from "./DisplayTab";
import { PanelHandle } from "./PanelHandle";
import { type PhoneFault, PhoneTab } from "./PhoneTab";
import { SharedFileSheet } from "./SharedFileSheet";
import { SheetProviders } from "./SheetProviders";

type TabName = "car" | "phone" | "app" | "display";
type PanelView = { kind: "closed" } | { kind: "controls" } | { kind: "sharedFile"; file: SharedFile };

const TABS: { value: TabName; label: string }[] = [
	{ value: "car", label: "Car" },
	{ value: "phone", label: "Phone" },
	{ value: "app", label: "App" },
	{ value: "display", label: "Display" },
];

interface DevPanelProps {
	services: Services;
	controls: FakeControls;
	onRestartApp(): void;
}

/** Operates the simulated car and phone, and stands in for the phone's share sheet and system settings. */
export function DevPanel({ services, controls, onRestartApp }: DevPanelProps): ReactNode {
	const [view, setView] = useState<PanelView>({ kind: "closed" });
	const [tabName, setTabName] = useState<TabName>("car");
	const [activeFaults, setActiveFaults] = useState<PhoneFault[]>([]);

	useEffect(() => controls.onFileShared((file) => setView({ kind: "sharedFile", file })), [controls]);

	useEffect(
		() =>
			controls.onSettingsOpened(() => {
				setTabName("phone");
				setView({ kind: "controls" });
			}),
		[controls],
	);

	function closePanel(): void {
		setView({ kind: "closed" });
	}

	function restartApp(): void {
		closePanel();
		onRestartApp();
	}

	if (view.kind === "closed") return <PanelHandle onPress={() => setView({ kind: "controls" })} />;
	return (
		<SheetProviders key={view.kind} services={services}>
			{view.kind === "sharedFile" ? (
				<SharedFileSheet file={view.file} onClose={closePanel} />
			) : (
				<Sheet isFullHeight title="Simulator" onClose={closePanel}>
					<SegmentedControl label="Simulator section" options={TABS} value={tabName} onChange={setTabName} />
					{tabName === "car" && <CarTab controls={controls} />}
					{tabName === "phone" && (
						<PhoneTab controls={controls} activeFaults={activeFaults} onChange={setActiveFaults} />
					)}
					{tabName === "app" && (
						<AppTab
							services={services}
							controls={controls}
							onRestartApp={restartApp}
							onOpenFile={(file) => setView({ kind: "sharedFile", file })}
						/>
					)}
					{tabName === "display" && <DisplayTab controls={controls} />}
				</Sheet>
			)}
		</SheetProviders>
	);
}
