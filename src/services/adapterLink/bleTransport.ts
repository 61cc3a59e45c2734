import { ConnectionError } from "@/domain/adapter/connectionFailure";
import type { AdapterTransport } from "@/obd/elm327/adapterTransport";
import { createPromptTransport, type LinkHandlers, type TextLink } from "@/obd/elm327/promptTransport";
import { type BleClient, convertBleError, type GattCharacteristic } from "./bleClient";
import { type SerialChannel, selectSerialChannel } from "./gattLayouts";

const CONNECT_TIMEOUT_MS = 10_000;
const DEFAULT_MTU = 23;
const PREFERRED_MTU = 247;
const ATT_HEADER_BYTE_COUNT = 3;
/** `ConnectionPriority.High`: a shorter connection interval on Android, and no effect on iOS. */
const HIGH_CONNECTION_PRIORITY = 1;

interface Peripheral {
	bleManager: BleClient;
	deviceId: string;
}

export function createBleTransport(bleManager: BleClient, deviceId: string): AdapterTransport {
	const peripheral = { bleManager, deviceId };
	let isConnecting = false;
	const transport = createPromptTransport(async (handlers) => {
		isConnecting = true;
		try {
			return await openLink(peripheral, handlers);
		} catch (error) {
			await cancelConnection(peripheral);
			throw convertBleError(error, "BLE connection failed");
		} finally {
			isConnecting = false;
		}
	});

	async function disconnect(): Promise<void> {
		await transport.disconnect();
		// A pending native attempt would otherwise hold the device until its timeout and fail the next attempt.
		if (isConnecting) await cancelConnection(peripheral);
	}

	return { ...transport, disconnect };
}

async function openLink(peripheral: Peripheral, { onText, onClose }: LinkHandlers): Promise<TextLink> {
	const { bleManager, deviceId } = peripheral;
	await bleManager.connectToDevice(deviceId, { timeout: CONNECT_TIMEOUT_MS });
	const { notify, write } = await discoverSerialChannel(peripheral);
	const chunkLength = (await negotiateLinkParameters(peripheral)).mtu - ATT_HEADER_BYTE_COUNT;
	let isOpen = true;

	const subscriptions = [
		bleManager.onDeviceDisconnected(deviceId, handleLinkLoss),
		bleManager.monitorCharacteristicForDevice(deviceId, notify.serviceUUID, notify.uuid, (error, notification) => {
			if (error) handleLinkLoss();
			else if (notification?.value) onText(atob(notification.value));
		}),
	];

	function handleLinkLoss(): void {
		if (!isOpen) return;
		void closeLink();
		onClose();
	}

	async function closeLink(): Promise<void> {
		if (!isOpen) return;
		isOpen = false;
		for (const subscription of subscriptions) subscription.remove();
		await cancelConnection(peripheral);
	}

	async function writeText(text: string): Promise<void> {
		for (let offset = 0; offset < text.length; offset += chunkLength) {
			await writeChunk(peripheral, write, text.slice(offset, offset + chunkLength));
		}
	}

	return { write: writeText, close: closeLink };
}

async function discoverSerialChannel({ bleManager, deviceId }: Peripheral): Promise<SerialChannel> {
	await bleManager.discoverAllServicesAndCharacteristicsForDevice(deviceId);
	const serviceUuids = (await bleManager.servicesForDevice(deviceId)).map((service) => service.uuid);
	const characteristics = await Promise.all(
		serviceUuids.map((serviceUuid) => bleManager.characteristicsForDevice(deviceId, serviceUuid)),
	);
	const channel = selectSerialChannel(characteristics.flat());
	if (channel) return channel;
	throw new ConnectionError("notAnAdapter", `No notify and write characteristics in serviceUuids=[${serviceUuids}]`);
}

/** Both requests only add speed. They are not connect options, because there a refusal fails the connection. */
async function negotiateLinkParameters({ bleManager, deviceId }: Peripheral): Promise<{ mtu: number }> {
	await bleManager.requestConnectionPriorityForDevice(deviceId, HIGH_CONNECTION_PRIORITY).catch(() => undefined);
	return bleManager.requestMTUForDevice(deviceId, PREFERRED_MTU).catch(() => ({ mtu: DEFAULT_MTU }));
}

/** Prefers a write with response: it reports errors, and starts pairing where the adapter requires encryption. */
async function writeChunk(
	{ bleManager, deviceId }: Peripheral,
	{ serviceUUID, uuid, isWritableWithResponse }: GattCharacteristic,
	chunk: string,
): Promise<void> {
	if (isWritableWithResponse) {
		await bleManager.writeCharacteristicWithResponseForDevice(deviceId, serviceUUID, uuid, btoa(chunk));
	} else {
		await bleManager.writeCharacteristicWithoutResponseForDevice(deviceId, serviceUUID, uuid, btoa(chunk));
	}
}

async function cancelConnection({ bleManager, deviceId }: Peripheral): Promise<void> {
	// The library rejects when the device is already disconnected.
	await bleManager.cancelDeviceConnection(deviceId).catch(() => undefined);
}
