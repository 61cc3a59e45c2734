import type { Bytes } from "./bytes";

export interface EcuMessage {
	/** The response CAN ID ("7E8", "18DAF110"), or the source byte on K-line and J1850 ("10"). */
	address: string;
	/** Starts with the service byte. Header, length, padding and checksum are removed. */
	bytes: Bytes;
}

export interface ParsedMessage extends EcuMessage {
	/** When false, `bytes` holds only the start of the message, or nothing if that was lost. */
	isComplete: boolean;
	/** The indexes of the lines that carried the message. */
	lineIndexes: number[];
}
