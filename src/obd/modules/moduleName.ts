import type { ModuleAddress, ModuleIdentity, ModuleSystem } from "@/domain/modules/moduleScan";
import { buildModuleTarget } from "./canIds";
import type { RequestModule } from "./moduleReader";

/** `62 F1 97`, `62 F1 00` or `49 0A 01`. */
const NAME_HEADER_LENGTH = 3;
const MAX_NAME_LENGTH = 40;

/** "Brake" or "steering" alone would also match a parking brake or a steering angle sensor. */
const NAME_PATTERNS: [ModuleSystem, RegExp][] = [
	["abs", /\b(ABS|ESC|ESP|VSC|VSA|DSC|EBCM|BSCM)\b/],
	["srs", /\bSRS\b|AIR ?BAG|RESTRAINT/],
	["steering", /\b(EPS|EPAS|MDPS|PSCM)\b|POWER ?STEERING/],
	["transmission", /\b(TCM|CVT)\b|TRANSMIS|GEARBOX/],
	["climate", /\bHVAC\b|CLIMAT|AIR ?COND/],
	["hybrid", /\b(HPCM|BECM)\b|HYBRID/],
	["body", /\bBCM\b|BODY ?CO/],
];

export function findSystemByName(name: string): ModuleSystem | null {
	const words = name.toUpperCase().replace(/[^A-Z]+/g, " ");
	return NAME_PATTERNS.find(([, pattern]) => pattern.test(words))?.[0] ?? null;
}

/** Sends `nameRequests` until a response names a system. Otherwise returns the first name, with no system. */
export async function identifyModule(
	requestModule: RequestModule,
	address: ModuleAddress,
	nameRequests: string[],
): Promise<Pick<ModuleIdentity, "system" | "name">> {
	let firstName: string | null = null;
	for (const request of nameRequests) {
		const { messages } = await requestModule(request, buildModuleTarget(address));
		const message = messages.find((candidate) => candidate.address === address.responseId);
		const nameBytes = message?.bytes.slice(NAME_HEADER_LENGTH, NAME_HEADER_LENGTH + MAX_NAME_LENGTH) ?? [];
		const name = String.fromCharCode(...nameBytes)
			.replace(/[^!-~]+/g, " ")
			.trim();
		const system = findSystemByName(name);
		if (system) return { system, name };
		if (name !== "") firstName ??= name;
	}
	return { system: null, name: firstName };
}
