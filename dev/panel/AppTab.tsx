import FileText from "lucide-react-native/icons/file-text";
import Lock from "lucide-react-native/icons/lock";
import Warehouse from "lucide-react-native/icons/warehouse";
import { type ReactNode, useState } from "react";
import { IconTile } from "@/components/ui/Icon";
import { ItemRow } from "@/components/ui/ItemRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { Spinner } from "@/components/ui/Spinner";
import type { Services } from "@/services/services";
import { loadSampleGarage } from "../sampleData/loadSampleGarage";
import type { FakeControls } from "../services/createFakeServices";
import type { SharedFile } from "../services/fakeFileService";
import { usePolledValue } from "./usePolledValue";

const LOAD_STATUS_TEXT = {
	idle: "Adds four cars with months of history.",
	loading: "Scanning the simulated cars…",
	failed: "Couldn't load. Check that storage isn't full.",
};

interface AppTabProps {
	services: Services;
	controls: FakeControls;
	onRestartApp(): void;
	onOpenFile(file: SharedFile): void;
}

export function AppTab({ services, controls, onRestartApp, onOpenFile }: AppTabProps): ReactNode {
	const [loadStatus, setLoadStatus] = useState<keyof typeof LOAD_STATUS_TEXT>("idle");
	const isLoading = loadStatus === "loading";
	const lastSharedFile = usePolledValue(() => controls.getSharedFiles().at(-1));

	function restartWithSampleGarage(): void {
		setLoadStatus("loading");
		loadSampleGarage(services.keyValueStore).then(onRestartApp, () => setLoadStatus("failed"));
	}

	function restartLocked(): void {
		controls.revokePurchase();
		onRestartApp();
	}

	return (
		<>
			<Section label="Restart the app">
				<RowGroup>
					<ItemRow
						leading={<IconTile icon={Warehouse} tone="primary" />}
						title="Load sample garage"
						subtitle={LOAD_STATUS_TEXT[loadStatus]}
						trailing={isLoading && <Spinner color="primary" />}
						onPress={isLoading ? undefined : restartWithSampleGarage}
					/>
					<ItemRow
						leading={<IconTile icon={Lock} tone="primary" />}
						title="Lock until purchased"
						subtitle="Opens on the purchase screen."
						onPress={restartLocked}
					/>
				</RowGroup>
			</Section>
			<Section label="Last shared file">
				<RowGroup>
					<ItemRow
						leading={<IconTile icon={FileText} />}
						title={lastSharedFile?.name ?? "Nothing shared yet"}
						onPress={lastSharedFile && (() => onOpenFile(lastSharedFile))}
					/>
				</RowGroup>
			</Section>
		</>
	);
}
