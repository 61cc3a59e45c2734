import type { StopReason } from "@/domain/modules/moduleScan";

/** Ends a module scan by one of its own rules. */
export class ScanStoppedError extends Error {
	readonly reason: StopReason;

	constructor(reason: StopReason) {
		super(`The module scan stopped with reason=${reason}`);
		this.name = "ScanStoppedError";
		this.reason = reason;
	}
}
