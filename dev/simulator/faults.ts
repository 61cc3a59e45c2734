import type { Transmission } from "./link/outputQueue";

/** The command runs, and the link damages its response. */
type ResponseFault =
	| { kind: "noResponse" }
	/** Delayed by `delayMs` (default 3,500). It cannot be aborted, and later responses queue behind it. */
	| { kind: "late"; delayMs?: number }
	/** Sent twice, each time with its prompt. */
	| { kind: "duplicated" }
	/** Cut to its first `keptLength` characters (default: half), followed by the prompt. */
	| { kind: "truncated"; keptLength?: number }
	/** Delivered one byte at a time. */
	| { kind: "fragmented" }
	/** Contains NUL bytes and bytes above 7F. */
	| { kind: "noise" };

type FaultEffect =
	| ResponseFault
	/** The command runs, and the adapter is unplugged before it responds. */
	| { kind: "disconnect" }
	/** The ignition goes off, and then the command runs. */
	| { kind: "ignitionOff" }
	/** Instead of running the command, the adapter restores its defaults and prints its banner. */
	| { kind: "adapterReset" }
	/** Instead of running the command, the adapter restores its defaults and prints `LV RESET`. */
	| { kind: "lowVoltageReset" }
	/** Instead of running the command, the adapter prints `message`, such as "CAN ERROR" or "?". */
	| { kind: "errorMessage"; message: string };

/** Fires once. With neither trigger field, it fires at the next command. */
export type Fault = FaultEffect & {
	/** Counts only the commands that match, in upper case without spaces. */
	commandPattern?: RegExp;
	/** The zero-based index among the commands that follow the injection. */
	commandIndex?: number;
};

export interface FaultSchedule {
	addFault(fault: Fault): void;
	/** Counts `command` and returns the fault that is due. A second due fault waits for its next matching command. */
	takeFault(command: string): Fault | undefined;
}

const DEFAULT_LATE_DELAY_MS = 3500;
const NOISE_BYTES = "\0\xFC\x80";

export function createFaultSchedule(): FaultSchedule {
	let entries: { fault: Fault; remainingCount: number }[] = [];
	return {
		addFault: (fault) => {
			entries.push({ fault, remainingCount: fault.commandIndex ?? 0 });
		},
		takeFault: (command) => {
			const matchingEntries = entries.filter(
				({ fault }) => !fault.commandPattern || command.match(fault.commandPattern),
			);
			const dueEntry = matchingEntries.find(({ remainingCount }) => remainingCount <= 0);
			for (const entry of matchingEntries) entry.remainingCount -= 1;
			entries = entries.filter((entry) => entry !== dueEntry);
			return dueEntry?.fault;
		},
	};
}

export function applyResponseFault(fault: ResponseFault, response: Transmission[]): Transmission[] {
	const text = response.map((transmission) => transmission.text).join("");
	const delayMs = response.reduce((totalMs, transmission) => totalMs + transmission.delayMs, 0);
	const body = text.replace(/[\r\n]*>$/, "");
	const prompt = text.slice(body.length);
	const middleIndex = Math.floor(body.length / 2);
	switch (fault.kind) {
		case "noResponse":
			return [];
		case "late":
			return [{ text, delayMs: delayMs + (fault.delayMs ?? DEFAULT_LATE_DELAY_MS), isAbortable: false }];
		case "duplicated":
			return [...response, { text, delayMs: 0, isAbortable: false }];
		case "truncated":
			return [{ text: body.slice(0, fault.keptLength ?? middleIndex) + prompt, delayMs, isAbortable: true }];
		case "fragmented":
			return [...text].map((byte, index) => ({ text: byte, delayMs: index === 0 ? delayMs : 0, isAbortable: true }));
		case "noise": {
			const parts = ["", body.slice(0, middleIndex), body.slice(middleIndex), prompt];
			return [{ text: parts.join(NOISE_BYTES), delayMs, isAbortable: true }];
		}
	}
}
