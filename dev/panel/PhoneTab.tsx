import type { LucideIcon } from "lucide-react-native";
import BluetoothOff from "lucide-react-native/icons/bluetooth-off";
import HardDrive from "lucide-react-native/icons/hard-drive";
import Share from "lucide-react-native/icons/share";
import ShieldOff from "lucide-react-native/icons/shield-off";
import Store from "lucide-react-native/icons/store";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";
import { IconTile } from "@/components/ui/Icon";
import { RowGroup } from "@/components/ui/RowGroup";
import { Footnote, Section } from "@/components/ui/Section";
import { SwitchRow } from "@/components/ui/SwitchRow";
import type { FakeControls } from "../services/createFakeServices";

export interface PhoneFault {
	title: string;
	icon: LucideIcon;
	setActive(controls: FakeControls, isActive: boolean): void;
}

const PHONE_FAULTS: PhoneFault[] = [
	{
		title: "Bluetooth access denied",
		icon: ShieldOff,
		setActive: (controls, isActive) => controls.setBluetoothPermission(!isActive),
	},
	{
		title: "Bluetooth off",
		icon: BluetoothOff,
		setActive: (controls, isActive) => controls.setBluetoothEnabled(!isActive),
	},
	{
		title: "Wi-Fi adapter unreachable",
		icon: WifiOff,
		setActive: (controls, isActive) => controls.setWifiReachable(!isActive),
	},
	{ title: "Sharing fails", icon: Share, setActive: (controls, isActive) => controls.setSharingAvailable(!isActive) },
	{ title: "Storage full", icon: HardDrive, setActive: (controls, isActive) => controls.setStorageFull(isActive) },
	{
		title: "App store unreachable",
		icon: Store,
		setActive: (controls, isActive) => controls.setStoreReachable(!isActive),
	},
];

interface PhoneTabProps {
	controls: FakeControls;
	activeFaults: PhoneFault[];
	onChange(activeFaults: PhoneFault[]): void;
}

export function PhoneTab({ controls, activeFaults, onChange }: PhoneTabProps): ReactNode {
	function setFaultActive(fault: PhoneFault, isActive: boolean): void {
		fault.setActive(controls, isActive);
		onChange(isActive ? [...activeFaults, fault] : activeFaults.filter((activeFault) => activeFault !== fault));
	}

	return (
		<Section label="Make the phone fail">
			<RowGroup>
				{PHONE_FAULTS.map((fault) => (
					<SwitchRow
						key={fault.title}
						leading={<IconTile icon={fault.icon} tone={activeFaults.includes(fault) ? "warning" : "neutral"} />}
						title={fault.title}
						isOn={activeFaults.includes(fault)}
						onChange={(isOn) => setFaultActive(fault, isOn)}
					/>
				))}
			</RowGroup>
			<Footnote>Reloading resets the simulated phone and cars. What the app has saved is kept.</Footnote>
		</Section>
	);
}
