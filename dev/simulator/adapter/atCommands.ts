import { parseHex, parseHexBytes } from "../bytes";
import { isProtocolNumber } from "../protocols";
import {
	type AdapterContext,
	type AdapterSettings,
	AUTOMATIC_PROTOCOL,
	DEFAULT_TIMEOUT_MS,
	type ProtocolSelection,
	restoreDefaultSettings,
	TIMEOUT_UNIT_MS,
} from "./adapterSettings";
import { type CommandResult, OK_RESULT, UNKNOWN_COMMAND_RESULT } from "./commandResult";

/** Returns the settings that a command changes, or null if the chip rejects it in its current state. */
type SettingParser = (argument: string, settings: AdapterSettings) => Partial<AdapterSettings> | null;

const RESET_MS = 850;
const WARM_START_MS = 100;
const INVALID_BANNER_BYTE = "\xFC";

/** Parses "6", or "A6" and "6A", which fall back to a search. */
function parseProtocolSelection(argument: string): ProtocolSelection {
	const number = argument.replace("A", "");
	return isProtocolNumber(number) ? { number, isAutomatic: argument.includes("A") } : AUTOMATIC_PROTOCOL;
}

function parseSetProtocol(argument: string, settings: AdapterSettings): Partial<AdapterSettings> {
	const protocol = parseProtocolSelection(argument);
	// ATSP0 is the one form that does not write the non-volatile memory.
	return { protocol, isProtocolOpen: false, storedProtocol: argument === "0" ? settings.storedProtocol : protocol };
}

function parseHeader(argument: string, settings: AdapterSettings): Partial<AdapterSettings> {
	const priority = argument.slice(0, -6);
	return { header: parseHex(argument.slice(-6)), canPriority: priority ? parseHex(priority) : settings.canPriority };
}

/** An X in `argument` matches any digit. */
function parseReceiveAddress(argument: string): Partial<AdapterSettings> {
	return {
		canFilter: parseHex(argument.replace(/X/g, "0")),
		canMask: parseHex(argument.replace(/[^X]/g, "F").replace(/X/g, "0")),
	};
}

function parseFlowControlMode(argument: string, settings: AdapterSettings): Partial<AdapterSettings> | null {
	if (argument !== "0" && settings.flowControlData === null) return null;
	if (argument === "1" && settings.flowControlHeader === null) return null;
	return { flowControlMode: Number(argument) };
}

const SETTING_COMMANDS: [RegExp, SettingParser][] = [
	[/^ATE([01])$/, (flag) => ({ isEchoOn: flag === "1" })],
	[/^ATL([01])$/, (flag) => ({ isLinefeedOn: flag === "1" })],
	[/^ATS([01])$/, (flag) => ({ hasSpaces: flag === "1" })],
	[/^ATH([01])$/, (flag) => ({ hasHeaders: flag === "1" })],
	[/^ATM([01])$/, (flag) => ({ isMemoryOn: flag === "1" })],
	[/^ATCAF([01])$/, (flag) => ({ isAutoFormatOn: flag === "1" })],
	[/^ATAT([012])$/, (mode) => ({ adaptiveTimingMode: Number(mode) })],
	[/^ATST([\dA-F]{2})$/, (count) => ({ timeoutMs: parseHex(count) * TIMEOUT_UNIT_MS || DEFAULT_TIMEOUT_MS })],
	[/^ATSP(A?\d|\dA|00)$/, parseSetProtocol],
	[/^ATTP(A?\d|\dA)$/, (selection) => ({ protocol: parseProtocolSelection(selection), isProtocolOpen: false })],
	[/^ATPC$/, () => ({ isProtocolOpen: false })],
	[/^ATSH([\dA-F]{3}|[\dA-F]{6}|[\dA-F]{8})$/, parseHeader],
	[/^ATCP([\dA-F]{2})$/, (priority) => ({ canPriority: parseHex(priority) })],
	[/^ATCRA([\dA-FX]{3}|[\dA-FX]{8})$/, parseReceiveAddress],
	[/^AT(CRA|AR)$/, () => ({ canFilter: null, canMask: null })],
	[/^ATCF([\dA-F]{3}|[\dA-F]{8})$/, (filter) => ({ canFilter: parseHex(filter) })],
	[/^ATCM([\dA-F]{3}|[\dA-F]{8})$/, (mask) => ({ canMask: parseHex(mask) })],
	[/^ATFCSH([\dA-F]{3}|[\dA-F]{8})$/, (header) => ({ flowControlHeader: header })],
	[/^ATFCSD((?:[\dA-F]{2}){1,5})$/, (data) => ({ flowControlData: parseHexBytes(data) })],
	[/^ATFCSM([012])$/, parseFlowControlMode],
	[/^ATFE$/, () => ({})],
];

function changeSetting(command: string, context: AdapterContext): CommandResult {
	for (const [pattern, parseSetting] of SETTING_COMMANDS) {
		const match = pattern.exec(command);
		const changes = match && parseSetting(match[1] ?? "", context.settings);
		if (!changes) continue;
		Object.assign(context.settings, changes);
		return OK_RESULT;
	}
	return UNKNOWN_COMMAND_RESULT;
}

export function restartChip(context: AdapterContext, waitMs = RESET_MS): CommandResult {
	restoreDefaultSettings(context);
	return { lines: [context.defects.hasInvalidBannerByte ? INVALID_BANNER_BYTE : "", "", context.version], waitMs };
}

export function executeAtCommand(command: string, context: AdapterContext): CommandResult {
	const { protocol } = context.settings;
	switch (command) {
		case "ATZ":
			return restartChip(context);
		case "ATWS":
			return restartChip(context, WARM_START_MS);
		case "ATD":
			restoreDefaultSettings(context);
			return OK_RESULT;
		case "ATI":
			return { lines: [context.version] };
		case "ATRV":
			return { lines: [`${context.bus.getBatteryVolts().toFixed(1)}V`] };
		case "ATDPN":
			return { lines: [`${protocol.isAutomatic ? "A" : ""}${protocol.number ?? "0"}`] };
		default:
			return changeSetting(command, context);
	}
}
