import type { FakePeripheral } from "./fakeGattConnection";
import { BATTERY_SERVICE, getFullUuid, SERIAL_SERVICE } from "./gattProfiles";
import type { SerialDevice } from "./serialDevice";

interface PeripheralIdentity {
	id: string;
	name: string | null;
	rssi: number;
}

export function buildAdapterPeripheral(
	identity: PeripheralIdentity,
	getSerialDevice: () => SerialDevice,
): FakePeripheral {
	return {
		advertisement: { ...identity, localName: identity.name, serviceUUIDs: [getFullUuid("fff0")] },
		characteristics: SERIAL_SERVICE,
		maxMtu: 23,
		getSerialDevice,
	};
}

function buildUnrelatedPeripheral(identity: PeripheralIdentity): FakePeripheral {
	return {
		advertisement: { ...identity, localName: identity.name, serviceUUIDs: null },
		characteristics: BATTERY_SERVICE,
		maxMtu: 185,
	};
}

export const UNRELATED_PERIPHERALS = [
	buildUnrelatedPeripheral({ id: "earbuds", name: "Wireless earbuds", rssi: -58 }),
	buildUnrelatedPeripheral({ id: "beacon", name: null, rssi: -91 }),
	buildUnrelatedPeripheral({ id: "fitness-band", name: "Fitness band", rssi: -77 }),
];
