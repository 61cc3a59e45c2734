import type { VehicleProfile } from "@/domain/vehicle/vehicleProfile";
import { connectElmClient } from "@/obd/elm327/elmClient";
import { createPromptTransport } from "@/obd/elm327/promptTransport";

/** The response to each command, with or without a response-count digit. A list is used in order; its last repeats. */
export type AdapterScript = Record<string, string | string[]>;

const DEFAULT_SCRIPT: AdapterScript = { ATZ: "ELM327 v2.2", ATI: "ELM327 v2.2", ATDPN: "A6" };

/** An adapter for bytes that the simulator never sends. Unlisted commands get "OK" or "NO DATA". */
export function createScriptedAdapter(script: AdapterScript) {
	const responses = new Map(
		Object.entries({ ...DEFAULT_SCRIPT, ...script }).map(([key, text]) => [key, [text].flat()]),
	);
	const commands: string[] = [];

	function takeResponse(command: string) {
		const isAtCommand = command.startsWith("AT");
		const hasDigit = !isAtCommand && command.length % 2 === 1;
		const texts = responses.get(command) ?? (hasDigit ? responses.get(command.slice(0, -1)) : undefined);
		if (!texts) return isAtCommand ? "OK" : "NO DATA";
		return texts.length > 1 ? texts.shift() : texts[0];
	}

	const transport = createPromptTransport(async ({ onText }) => ({
		write: async (text) => {
			if (!text.endsWith("\r")) return;
			commands.push(text.trim());
			onText(`${takeResponse(text.trim())}\r\r>`);
		},
		close: async () => undefined,
	}));
	return { transport, commands };
}

export async function openScriptedSession(profile: VehicleProfile, script: AdapterScript) {
	const { transport, commands } = createScriptedAdapter(script);
	const client = await connectElmClient({ transport, knownVersion: null, onTraffic: () => undefined });
	await client.runExclusive(async (channel) => channel.selectProtocol(profile.protocol));
	return { session: { client, profile }, commands };
}
