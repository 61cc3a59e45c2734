import { createEmitter } from "@/lib/emitter";
import type { TcpSocket } from "@/services/adapterLink/tcpTransport";
import type { SerialDevice } from "./serialDevice";

/** An in-process socket to `serialDevice`. It emits a connection error when `serialDevice` is null. */
export function createFakeSocket(serialDevice: SerialDevice | null, onConnect: () => void): TcpSocket {
	const emitters = {
		data: createEmitter<unknown>(),
		error: createEmitter<unknown>(),
		end: createEmitter<unknown>(),
		close: createEmitter<unknown>(),
	};
	const unsubscribeOutput = serialDevice?.onOutput(emitters.data.emit);
	const unsubscribeUnplug = serialDevice?.onUnplug(() => emitters.end.emit(undefined));
	let isDestroyed = false;

	void Promise.resolve().then(() => (serialDevice ? onConnect() : emitters.error.emit(new Error("EHOSTUNREACH"))));

	return {
		setEncoding: () => undefined,
		on: (event, listener) => emitters[event].subscribe(listener),
		write: (text) => {
			if (isDestroyed) throw new Error("Socket is closed.");
			serialDevice?.write(text);
		},
		destroy: () => {
			if (isDestroyed) return;
			isDestroyed = true;
			unsubscribeOutput?.();
			unsubscribeUnplug?.();
			emitters.close.emit(false);
		},
	};
}
