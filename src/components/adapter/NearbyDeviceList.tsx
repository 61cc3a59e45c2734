import Bluetooth from "lucide-react-native/icons/bluetooth";
import PlugZap from "lucide-react-native/icons/plug-zap";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import { type ReactNode, useState } from "react";
import { Icon, IconTile } from "@/components/ui/Icon";
import { ItemRow } from "@/components/ui/ItemRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { Spinner } from "@/components/ui/Spinner";
import { t } from "@/i18n";
import { joinSummary } from "@/lib/text";
import type { NearbyDevice } from "@/services/adapterLink/adapterLink";
import { ConnectionFailureBanner } from "./ConnectionFailureBanner";
import { useDeviceSearch } from "./useDeviceSearch";

const STRONG_SIGNAL_RSSI = -70;

interface NearbyDeviceListProps {
	isSearchPaused: boolean;
	onSelect(device: NearbyDevice): void;
}

export function NearbyDeviceList({ isSearchPaused, onSelect }: NearbyDeviceListProps): ReactNode {
	const { search, restartSearch } = useDeviceSearch(isSearchPaused);
	const [areOthersShown, setAreOthersShown] = useState(false);
	const searchAgainRow = (
		<ItemRow leading={<Icon icon={RotateCw} />} title={t("connection.search.again")} onPress={restartSearch} />
	);

	if (search.status === "failed") {
		return (
			<>
				<ConnectionFailureBanner failure={search.failure} onRetry={restartSearch} />
				<RowGroup>{searchAgainRow}</RowGroup>
			</>
		);
	}

	const { status, devices } = search;
	const likelyAdapters = devices.filter((device) => device.isLikelyAdapter);
	const shownDevices = areOthersShown ? devices : likelyAdapters;
	const hiddenCount = devices.length - shownDevices.length;

	return (
		<Section label={t(`connection.search.${status}.label`)}>
			<RowGroup>
				{likelyAdapters.length === 0 && (
					<ItemRow
						leading={status === "searching" && <Spinner />}
						title={t(`connection.search.${status}.emptyTitle`)}
						subtitle={t(`connection.search.${status}.emptyHint`)}
					/>
				)}
				{shownDevices.map((device) => (
					<DeviceRow key={device.bleId} device={device} onPress={() => onSelect(device)} />
				))}
				{hiddenCount > 0 && (
					<ItemRow
						title={t("connection.search.otherDevices", { count: hiddenCount })}
						onPress={() => setAreOthersShown(true)}
					/>
				)}
				{status === "finished" && searchAgainRow}
			</RowGroup>
		</Section>
	);
}

function DeviceRow({
	device: { name, rssi, isLikelyAdapter },
	onPress,
}: {
	device: NearbyDevice;
	onPress(): void;
}): ReactNode {
	const signalText =
		rssi !== null && t(rssi >= STRONG_SIGNAL_RSSI ? "connection.search.strongSignal" : "connection.search.weakSignal");
	return (
		<ItemRow
			leading={<IconTile icon={isLikelyAdapter ? PlugZap : Bluetooth} />}
			title={name ?? t("connection.unnamedDevice")}
			subtitle={joinSummary([
				t(isLikelyAdapter ? "connection.search.likelyAdapter" : "connection.search.otherDevice"),
				signalText,
			])}
			onPress={onPress}
		/>
	);
}
