import type { Scenario } from "../scenarios/scenario";
import type { VehicleBus } from "../vehicle/vehicleBus";
import { type AdapterContext, AUTOMATIC_PROTOCOL, createDefaultSettings } from "./adapterSettings";
import { executeAtCommand, restartChip } from "./atCommands";
import { type CommandResult, UNKNOWN_COMMAND_RESULT } from "./commandResult";
import { executeObdRequest } from "./obdRequest";

/** Text that the chip has finished printing `elapsedMs` after the first byte of the command. */
export interface ChipOutput {
	text: string;
	elapsedMs: number;
}

export interface Elm327 {
	/** Normalises an input line. An empty line repeats the previous command. */
	resolveCommand(line: string): string;
	executeLine(line: string): ChipOutput[];
	/** Cancels the running command and prints STOPPED. */
	abortCommand(): ChipOutput[];
	/** Prints `message` and a prompt. */
	printMessage(message: string): ChipOutput[];
	/** Restores the power-on state and returns the banner. */
	restart(): ChipOutput[];
}

const UART_BYTE_MS = 0.26;
const COMMAND_PARSING_MS = 1;

export function createElm327({ adapterVersion, adapterDefects }: Scenario, bus: VehicleBus): Elm327 {
	const context: AdapterContext = {
		settings: createDefaultSettings(adapterDefects, AUTOMATIC_PROTOCOL),
		version: adapterVersion,
		defects: adapterDefects,
		bus,
	};
	let previousCommand = "";
	// A command takes effect before its delay, so an abort must undo it: an aborted search has found no protocol.
	let rollbackSettings = context.settings;

	function resolveCommand(line: string): string {
		// The chip ignores case, spaces and control characters.
		return line.replace(/[^!-~]/g, "").toUpperCase() || previousCommand;
	}

	function executeCommand(command: string): CommandResult {
		if (adapterDefects.unsupportedCommands?.some((prefix) => command.startsWith(prefix))) return UNKNOWN_COMMAND_RESULT;
		return command.startsWith("AT") ? executeAtCommand(command, context) : executeObdRequest(command, context);
	}

	function joinLines(lines: string[]): string {
		const lineEnd = context.settings.isLinefeedOn ? "\r\n" : "\r";
		return lines.map((line) => line + lineEnd).join("");
	}

	function printResult(result: CommandResult, echo = "", startMs = 0): ChipOutput[] {
		const { progressLine, lines, waitMs = 0, trailingWaitMs = 0 } = result;
		const text = `${joinLines([...lines, ""])}>`;
		const elapsedMs = startMs + waitMs + Math.max(text.length * UART_BYTE_MS, trailingWaitMs);
		if (progressLine === undefined) return [{ text: echo + text, elapsedMs }];
		return [
			{ text: echo + joinLines([progressLine]), elapsedMs: startMs },
			{ text, elapsedMs },
		];
	}

	function printMessage(message: string): ChipOutput[] {
		rollbackSettings = context.settings;
		return printResult({ lines: [message] });
	}

	return {
		resolveCommand,
		executeLine: (line) => {
			const echo = context.settings.isEchoOn ? `${line}\r` : "";
			const startMs = (line.length + 1) * UART_BYTE_MS + COMMAND_PARSING_MS;
			previousCommand = resolveCommand(line);
			rollbackSettings = { ...context.settings };
			return printResult(executeCommand(previousCommand), echo, startMs);
		},
		abortCommand: () => {
			context.settings = rollbackSettings;
			return printMessage("STOPPED");
		},
		printMessage,
		restart: () => {
			previousCommand = "";
			const banner = restartChip(context);
			rollbackSettings = context.settings;
			return printResult(banner);
		},
	};
}
