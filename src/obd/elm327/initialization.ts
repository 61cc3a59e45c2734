import type { AdapterTransport } from "./adapterTransport";
import { sendAtCommand, sendSetting } from "./atCommands";
import { createAdapterState, DesynchronizedError, type ElmConnection } from "./elmConnection";
import { findBanner } from "./responseText";
import { assumeDefaultTiming } from "./responseTiming";

const RESET_TIMEOUT_MS = 5000;
const MAX_RECOVERY_COUNT = 3;

/** Runs `action` on a synchronised adapter. If it throws `DesynchronizedError`, recovers and runs it again. */
export type RunWithRecovery = <Result>(action: () => Promise<Result>) => Promise<Result>;

export function createRecovery(connection: ElmConnection, transport: AdapterTransport): RunWithRecovery {
	async function recoverAdapter(): Promise<void> {
		connection.recoveryCount++;
		await transport.abortRequest();
		connection.state = createAdapterState();
		// The banner proves that responses match commands again.
		await readVersion(connection);
		await resetAdapter(connection);
	}

	return async (action) => {
		const recoveryCountLimit = connection.recoveryCount + MAX_RECOVERY_COUNT;
		while (true) {
			try {
				if (!connection.state.isSynchronized) await recoverAdapter();
				return await action();
			} catch (error) {
				if (!(error instanceof DesynchronizedError)) throw error;
				connection.state.isSynchronized = false;
				if (connection.recoveryCount === recoveryCountLimit) throw error;
			}
		}
	};
}

export async function readVersion(connection: ElmConnection): Promise<string> {
	const lines = await sendAtCommand(connection, "ATI");
	const version = findBanner(lines);
	if (version !== null) return version;
	throw new DesynchronizedError(`Command "ATI" got "${lines.join(" ")}" instead of a version`, "notAnAdapter");
}

/** Restarts and configures the adapter, which takes about a second. Returns its version. */
export async function resetAdapter(connection: ElmConnection): Promise<string> {
	connection.state = createAdapterState();
	const banner = findBanner(await sendAtCommand(connection, "ATZ", RESET_TIMEOUT_MS));
	const version = banner ?? (await readVersion(connection));
	await sendSetting(connection, "ATE0");
	await configureAdapter(connection);
	return version;
}

/** Has the effect of `resetAdapter` without the restart, where the adapter implements `ATD`. */
export async function restoreDefaults(connection: ElmConnection): Promise<void> {
	connection.state = createAdapterState();
	const isAccepted = !(await sendAtCommand(connection, "ATD")).includes("?");
	await sendSetting(connection, "ATE0");
	// Clones acknowledge commands that they ignore, so only the echo of `ATE0` proves that the defaults were back.
	if (isAccepted && connection.state.hasEcho) await configureAdapter(connection);
	else await resetAdapter(connection);
}

async function configureAdapter(connection: ElmConnection): Promise<void> {
	await sendSetting(connection, "ATS0");
	if (!(await sendSetting(connection, "ATH1"))) {
		throw new DesynchronizedError('Command "ATH1" was rejected', "notAnAdapter");
	}
	const isFormattingOn = await sendSetting(connection, "ATCAF1");
	assumeDefaultTiming(connection);
	connection.state.isConfigured = true;
	connection.state.header = { kind: isFormattingOn ? "functional" : "unverified" };
}
