import { rejectOnAbort, throwIfAborted } from "@/lib/abort";
import type { AdapterTransport } from "./adapterTransport";
import { sendAtCommand } from "./atCommands";
import { createElmChannel, type ElmChannel } from "./elmChannel";
import { createElmConnection, type ElmConnection, type TrafficLine } from "./elmConnection";
import { createRecovery, readVersion, resetAdapter, restoreDefaults } from "./initialization";

export type { TrafficLine };

const VOLTAGE_PATTERN = /^\d{1,2}\.\d+ ?V?$/i;

export interface ElmClient {
	/** The adapter's banner, such as "ELM327 v1.5". */
	version: string;
	/** Returns the voltage at the OBD port, or null when the adapter cannot measure it. */
	readBatteryVoltage(): Promise<number | null>;
	/**
	 * Queues `job`, which has the adapter to itself until it settles and so must not await another job.
	 * When `signal` aborts, this rejects at once. The job ends after the request in flight has got its response.
	 */
	runExclusive<Result>(job: (channel: ElmChannel) => Promise<Result>, signal?: AbortSignal): Promise<Result>;
}

export interface ElmClientOptions {
	transport: AdapterTransport;
	/** The version of a remembered adapter, which skips the slow restart. */
	knownVersion: string | null;
	/** Receives each command and each line of each response, with the VIN masked. */
	onTraffic(line: TrafficLine): void;
}

/** Connects `transport` and initialises the adapter. On failure, `transport` is disconnected. */
export async function connectElmClient({ transport, knownVersion, onTraffic }: ElmClientOptions): Promise<ElmClient> {
	const connection = createElmConnection(transport, onTraffic);
	const runWithRecovery = createRecovery(connection, transport);
	const channel = createElmChannel(connection, runWithRecovery);
	let queueTail: Promise<unknown> = Promise.resolve();

	const runExclusive: ElmClient["runExclusive"] = (job, signal) => {
		const result = queueTail.then(() => runUnlessAborted(() => job(bindSignal(channel, signal)), signal));
		queueTail = result.catch(() => undefined);
		return rejectOnAbort(result, signal);
	};

	await transport.connect();
	try {
		return {
			version: await runWithRecovery(() => initializeAdapter(connection, knownVersion)),
			readBatteryVoltage: () => runExclusive(() => runWithRecovery(() => readVoltage(connection))),
			runExclusive,
		};
	} catch (error) {
		await transport.disconnect();
		throw error;
	}
}

async function initializeAdapter(connection: ElmConnection, knownVersion: string | null): Promise<string> {
	// After a failed first attempt, the recovery has configured the adapter.
	if (connection.state.isConfigured) return readVersion(connection);
	if (knownVersion === null) return resetAdapter(connection);
	await restoreDefaults(connection);
	return knownVersion;
}

async function readVoltage(connection: ElmConnection): Promise<number | null> {
	const line = (await sendAtCommand(connection, "ATRV")).find((candidate) => VOLTAGE_PATTERN.test(candidate));
	const volts = line === undefined ? 0 : Number.parseFloat(line);
	// Clones without the measuring circuit report 0.0V.
	return volts > 0 ? volts : null;
}

async function runUnlessAborted<Result>(action: () => Promise<Result>, signal?: AbortSignal): Promise<Result> {
	throwIfAborted(signal);
	const result = await action();
	throwIfAborted(signal);
	return result;
}

function bindSignal(channel: ElmChannel, signal?: AbortSignal): ElmChannel {
	return {
		...channel,
		requestObd: (...parameters) => runUnlessAborted(() => channel.requestObd(...parameters), signal),
		requestModule: (...parameters) => runUnlessAborted(() => channel.requestModule(...parameters), signal),
		searchProtocol: () => runUnlessAborted(channel.searchProtocol, signal),
	};
}
