import { z } from "zod";

export const connectionFailureSchema = z.enum([
	"bluetoothPermissionDenied",
	"bluetoothOff",
	"bluetoothUnsupported",
	"locationServicesOff",
	"bleUnreachable",
	"wifiUnreachable",
	"connectionLost",
	"notAnAdapter",
	"adapterNotResponding",
	"vehicleNotResponding",
	"unexpected",
]);

export type ConnectionFailure = z.infer<typeof connectionFailureSchema>;

export const CONNECTION_STEPS = ["phoneToAdapter", "adapterReply", "adapterToCar"] as const;
export type ConnectionStep = (typeof CONNECTION_STEPS)[number];

export const FAILED_STEP_BY_FAILURE: Record<ConnectionFailure, ConnectionStep> = {
	bluetoothPermissionDenied: "phoneToAdapter",
	bluetoothOff: "phoneToAdapter",
	bluetoothUnsupported: "phoneToAdapter",
	locationServicesOff: "phoneToAdapter",
	bleUnreachable: "phoneToAdapter",
	wifiUnreachable: "phoneToAdapter",
	connectionLost: "phoneToAdapter",
	notAnAdapter: "adapterReply",
	adapterNotResponding: "adapterReply",
	unexpected: "adapterReply",
	vehicleNotResponding: "adapterToCar",
};

/** An error that ends an operation, with the cause to show to the user. */
export class ConnectionError extends Error {
	readonly failure: ConnectionFailure;

	constructor(failure: ConnectionFailure, message: string, options?: ErrorOptions) {
		super(message, options);
		this.name = "ConnectionError";
		this.failure = failure;
	}
}

export function getConnectionFailure(error: unknown): ConnectionFailure {
	return error instanceof ConnectionError ? error.failure : "unexpected";
}
