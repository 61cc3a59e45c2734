import type { GattCharacteristic } from "./bleClient";

/** The two characteristics that carry an adapter's serial stream. They can be the same one. */
export interface SerialChannel {
	notify: GattCharacteristic;
	write: GattCharacteristic;
}

/** Expands a 16-bit UUID to the lowercase 128-bit form that the BLE library reports. */
export function expandUuid(shortUuid: string): string {
	return `0000${shortUuid}-0000-1000-8000-00805f9b34fb`;
}

const VLINKER_CHARACTERISTIC_UUID = "bef8d6c9-9c21-4c9e-b632-bd58c1009f9f";

/** In order of preference, for an adapter that has several. */
const KNOWN_LAYOUTS = [
	// OBDLink CX and Veepeak OBDCheck
	{ serviceUuid: expandUuid("fff0"), notifyUuid: expandUuid("fff1"), writeUuid: expandUuid("fff2") },
	// Vgate iCar Pro
	{ serviceUuid: expandUuid("18f0"), notifyUuid: expandUuid("2af0"), writeUuid: expandUuid("2af1") },
	// Vgate vLinker
	{
		serviceUuid: "e7810a71-73ae-499d-8c15-faa9aef0c3f2",
		notifyUuid: VLINKER_CHARACTERISTIC_UUID,
		writeUuid: VLINKER_CHARACTERISTIC_UUID,
	},
	// LELink
	{ serviceUuid: expandUuid("ffe0"), notifyUuid: expandUuid("ffe1"), writeUuid: expandUuid("ffe1") },
];

/** These services also have write and notify characteristics, but a write renames the device or starts an update. */
const EXCLUDED_SERVICE_UUIDS = [
	expandUuid("1800"), // Generic Access
	expandUuid("1801"), // Generic Attribute
	expandUuid("fe59"), // Nordic firmware update
	expandUuid("fef5"), // Dialog firmware update
	"f000ffc0-0451-4000-b000-000000000000", // Texas Instruments firmware update
];

export function isKnownService(serviceUuid: string): boolean {
	return KNOWN_LAYOUTS.some((layout) => layout.serviceUuid === serviceUuid);
}

/** Selects a known layout, else the first service that has a notifying and a writable characteristic. */
export function selectSerialChannel(characteristics: GattCharacteristic[]): SerialChannel | null {
	const channels = listChannels(characteristics);
	for (const { serviceUuid, notifyUuid, writeUuid } of KNOWN_LAYOUTS) {
		const knownChannel = channels.find(
			({ notify, write }) =>
				notify.serviceUUID === serviceUuid && notify.uuid === notifyUuid && write.uuid === writeUuid,
		);
		if (knownChannel) return knownChannel;
	}
	return channels.find(({ notify }) => isKnownService(notify.serviceUUID)) ?? channels[0] ?? null;
}

function listChannels(characteristics: GattCharacteristic[]): SerialChannel[] {
	const candidates = characteristics.filter(({ serviceUUID }) => !EXCLUDED_SERVICE_UUIDS.includes(serviceUUID));
	const notifiable = candidates.filter((candidate) => candidate.isNotifiable || candidate.isIndicatable);
	const writable = candidates.filter(
		(candidate) => candidate.isWritableWithResponse || candidate.isWritableWithoutResponse,
	);
	return notifiable.flatMap((notify) =>
		writable.filter((write) => write.serviceUUID === notify.serviceUUID).map((write) => ({ notify, write })),
	);
}
