import Bluetooth from "lucide-react-native/icons/bluetooth";
import Wifi from "lucide-react-native/icons/wifi";
import { type ReactNode, useState } from "react";
import { shallow } from "zustand/shallow";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import type { Adapter, AdapterAddress } from "@/domain/adapter/adapter";
import { t } from "@/i18n";
import { useAppContext, useCurrentAdapter } from "@/stores/hooks";
import { NearbyDeviceList } from "./NearbyDeviceList";
import { WifiForm } from "./WifiForm";

interface AdapterPickerProps {
	/** For a screen that stays mounted while it is hidden. */
	isSearchPaused?: boolean;
	onSelect(adapter: Adapter): void;
}

export function AdapterPicker({ isSearchPaused = false, onSelect }: AdapterPickerProps): ReactNode {
	const { services } = useAppContext();
	const currentAdapter = useCurrentAdapter();
	const [transport, setTransport] = useState(currentAdapter?.address.transport ?? "ble");

	function selectAddress(name: string, address: AdapterAddress): void {
		const isCurrentAdapter = currentAdapter && shallow(currentAdapter.address, address);
		onSelect(
			isCurrentAdapter
				? currentAdapter
				: { id: services.createId(), name, address, lastVersion: null, lastProtocol: null },
		);
	}

	return (
		<>
			<SegmentedControl
				label={t("connection.transport.label")}
				value={transport}
				onChange={setTransport}
				options={[
					{ value: "ble", label: t("connection.transport.ble"), icon: Bluetooth },
					{ value: "wifi", label: t("connection.transport.wifi"), icon: Wifi },
				]}
			/>
			{transport === "ble" ? (
				<NearbyDeviceList
					isSearchPaused={isSearchPaused}
					onSelect={({ name, bleId }) => selectAddress(name ?? t("connection.unnamedDevice"), { transport, bleId })}
				/>
			) : (
				<WifiForm
					previousAddress={currentAdapter?.address}
					onSubmit={(address) => selectAddress(t("connection.wifi.adapterName"), address)}
				/>
			)}
		</>
	);
}
