import { type Protocol, protocolSchema } from "@/domain/adapter/adapter";
import { FAMILY_BY_PROTOCOL, isCanProtocol } from "../frames/protocolFamily";
import { assertRequestAllowed } from "./allowlist";
import { applySetting, assumeSetting, sendAtCommand, sendSetting } from "./atCommands";
import { DesynchronizedError, type ElmConnection } from "./elmConnection";
import type { ElmResponse, ResponseError } from "./elmResponse";
import { type RunWithRecovery, readVersion, restoreDefaults } from "./initialization";
import { applyModuleTarget, getModuleProtocol, type ModuleTarget } from "./moduleTarget";
import { CLEAR_CODES_REQUEST, SUPPORTED_PIDS_REQUEST } from "./obdRequests";
import { applyTiming, RESPONSE_TIMINGS, type ResponseWait } from "./responseTiming";

/** Any K-line request can start with a bus initialisation. */
const K_LINE_TIMEOUT_MS = 10_000;
const PROTOCOL_SEARCH_TIMEOUT_MS = 30_000;

/**
 * Evaluated just before a request is written, because the settings and recoveries that precede it can outlast the
 * caller's safety check. If it returns false, the response has the error "notSent".
 */
type SendCondition = () => boolean;

/**
 * The adapter as one queue job sees it. Each request first sends whichever settings it needs, after a reset too.
 * A failed request resolves with `error` set. Only a lost link, a dead adapter or a forbidden command rejects.
 */
export interface ElmChannel {
	/** Sends `request` to all emissions ECUs. `responseWait` defaults to "adaptive". */
	requestObd(request: string, responseWait?: ResponseWait, canSend?: SendCondition): Promise<ElmResponse>;
	/** Sends `request` to one module. If the adapter cannot address it, sends nothing and reports "unknownCommand". */
	requestModule(request: string, target: ModuleTarget, canSend?: SendCondition): Promise<ElmResponse>;
	/** Removes the settings of `requestModule`, also after a cancel. `requestObd` does this by itself. */
	restoreObdSettings(): Promise<void>;
	/** Runs the adapter's automatic search. Returns null when it finds no protocol. */
	searchProtocol(): Promise<Protocol | null>;
	/** Sets the protocol for later requests, in later jobs too. */
	selectProtocol(protocol: Protocol): void;
	/** Ends the bus session, so that the next request starts a new one. */
	closeBusSession(): Promise<void>;
	/** Returns the `performance.now()` time of the latest command. A late response describes the car at that time. */
	getLastSendTimeMs(): number;
	/** Returns how often the adapter has been initialised again after a reset or a loss of synchronisation. */
	getRecoveryCount(): number;
}

export function createElmChannel(connection: ElmConnection, runWithRecovery: RunWithRecovery): ElmChannel {
	let selectedProtocol: Protocol | null = null;

	function getSelectedProtocol(): Protocol {
		if (selectedProtocol === null) throw new Error("A request was made before selectProtocol()");
		return selectedProtocol;
	}

	async function removeModuleSettings(): Promise<void> {
		if (connection.state.hasModuleSettings) await restoreDefaults(connection);
	}

	async function exchangeObd(request: string, protocol: Protocol): Promise<ElmResponse> {
		await applySetting(connection, "ATTP", protocol);
		const timeoutMs = FAMILY_BY_PROTOCOL[protocol] === "kLine" ? K_LINE_TIMEOUT_MS : undefined;
		const response = await connection.exchangeCommand(request, { protocol, timeoutMs });
		// Output with no usable frame belongs to an earlier command, or was printed with headers off.
		if (response.error === "dataError" && response.messages.length === 0) connection.state.isSynchronized = false;
		return response;
	}

	/** An adapter that rejected `ATCAF1` proves that it formats requests by getting a response to `0100`. */
	async function verifyFormatting(protocol: Protocol): Promise<boolean> {
		if (connection.state.header.kind !== "unverified") return true;
		const { messages, error } = await exchangeObd(SUPPORTED_PIDS_REQUEST, protocol);
		if (!connection.state.isSynchronized) throw new DesynchronizedError(`Formatting check failed with error=${error}`);
		// If the link damaged the first `ATCAF1`, formatting can still be off, and then no ECU responds.
		const isFormattingOn = messages.length > 0 || (await sendSetting(connection, "ATCAF1"));
		if (isFormattingOn) connection.state.header = { kind: "functional" };
		return isFormattingOn;
	}

	function sendObdRequest(request: string, responseWait: ResponseWait, canSend?: SendCondition): Promise<ElmResponse> {
		const protocol = getSelectedProtocol();
		// The gaps between K-line and J1850 messages vary too much for the shortest wait.
		const wait = responseWait === "shortest" && !isCanProtocol(protocol) ? "adaptive" : responseWait;
		return runWithRecovery(async () => {
			await removeModuleSettings();
			await applyTiming(connection, RESPONSE_TIMINGS[wait]);
			if (!(await verifyFormatting(protocol))) return createUnsentResponse("unableToConnect");
			if (canSend && !canSend()) return createUnsentResponse("notSent");
			return exchangeObd(request, protocol);
		});
	}

	async function sendClearRequest(canSend?: SendCondition): Promise<ElmResponse> {
		const response = await sendObdRequest(CLEAR_CODES_REQUEST, "longest", canSend);
		// A stray carriage return repeats the adapter's last command, so `ATI` takes that position.
		await runWithRecovery(() => readVersion(connection));
		return response;
	}

	async function requestObd(
		request: string,
		responseWait: ResponseWait = "adaptive",
		canSend?: SendCondition,
	): Promise<ElmResponse> {
		assertRequestAllowed(request, { kind: "functional" });
		if (request === CLEAR_CODES_REQUEST) return sendClearRequest(canSend);
		const response = await sendObdRequest(request, responseWait, canSend);
		// Chips before v2.1 do not extend their wait for response pending.
		const needsLongerWait = response.isPending && response.error !== "timeout";
		return needsLongerWait ? sendObdRequest(request, "longest", canSend) : response;
	}

	async function requestModule(request: string, target: ModuleTarget, canSend?: SendCondition): Promise<ElmResponse> {
		assertRequestAllowed(request, { kind: "module", requestId: target.requestId });
		const obdProtocol = getSelectedProtocol();
		const protocol = getModuleProtocol(obdProtocol, target.requestId);
		return runWithRecovery(async () => {
			if (!(await verifyFormatting(obdProtocol))) return createUnsentResponse("unableToConnect");
			if (!(await applyModuleTarget(connection, protocol, target))) return createUnsentResponse("unknownCommand");
			if (canSend && !canSend()) return createUnsentResponse("notSent");
			return connection.exchangeCommand(request, { protocol });
		});
	}

	async function searchProtocol(): Promise<Protocol | null> {
		await removeModuleSettings();
		await applyTiming(connection, RESPONSE_TIMINGS.adaptive);
		// Keeps the adapter from saving the protocol that it finds.
		await sendSetting(connection, "ATM0");
		await sendSetting(connection, "ATSP0");
		connection.state.settings.delete("ATTP");
		const { error } = await connection.exchangeCommand(SUPPORTED_PIDS_REQUEST, {
			timeoutMs: PROTOCOL_SEARCH_TIMEOUT_MS,
		});
		if (error !== null) return null;

		// "A6" means protocol 6, found automatically.
		const description = (await sendAtCommand(connection, "ATDPN")).join("");
		const { data: protocol = null } = protocolSchema.safeParse(description.replace(/^A/i, ""));
		if (protocol !== null) assumeSetting(connection, "ATTP", protocol);
		return protocol;
	}

	return {
		requestObd,
		requestModule,
		restoreObdSettings: () => runWithRecovery(removeModuleSettings),
		searchProtocol: () => runWithRecovery(searchProtocol),
		selectProtocol: (protocol) => {
			selectedProtocol = protocol;
		},
		closeBusSession: async () => {
			await runWithRecovery(() => sendSetting(connection, "ATPC"));
		},
		getLastSendTimeMs: () => connection.lastSendTimeMs,
		getRecoveryCount: () => connection.recoveryCount,
	};
}

function createUnsentResponse(error: ResponseError): ElmResponse {
	return { messages: [], negativeResponses: [], incompleteAddresses: [], isPending: false, error, text: "" };
}
