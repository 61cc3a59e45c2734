import { DesynchronizedError, type ElmConnection } from "./elmConnection";
import { splitLines } from "./responseText";

/** Returns the lines of the response. */
export async function sendAtCommand(connection: ElmConnection, command: string, timeoutMs?: number): Promise<string[]> {
	const { error, text } = await connection.exchangeCommand(command, { timeoutMs });
	if (error === null || error === "unknownCommand") return splitLines(text);
	throw new DesynchronizedError(`Command "${command}" failed with error=${error}`);
}

/** Returns true for "OK" and false for "?". */
export async function sendSetting(connection: ElmConnection, command: string): Promise<boolean> {
	const text = (await sendAtCommand(connection, command)).join(" ");
	if (text.includes("?")) return false;
	if (/OK/i.test(text)) return true;
	throw new DesynchronizedError(`Command "${command}" got the unexpected response "${text}"`);
}

/** Sends `prefix` + `value`, unless `value` is the last one sent for `prefix`. Returns whether it was accepted. */
export async function applySetting(connection: ElmConnection, prefix: string, value: string): Promise<boolean> {
	const { settings } = connection.state;
	const current = settings.get(prefix);
	if (current?.value === value) return current.isAccepted;
	// A command that the link damaged also gets "?", so a rejection is confirmed before it is cached.
	const isAccepted = (await sendSetting(connection, prefix + value)) || (await sendSetting(connection, prefix + value));
	settings.set(prefix, { value, isAccepted });
	return isAccepted;
}

/** Records a value that the adapter took without being sent it. */
export function assumeSetting(connection: ElmConnection, prefix: string, value: string): void {
	connection.state.settings.set(prefix, { value, isAccepted: true });
}
