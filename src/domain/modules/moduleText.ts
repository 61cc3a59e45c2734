import { t } from "@/i18n";
import { countFailingCodes, type FailingModule, isFailingNow } from "./failingModules";
import { buildModuleEntry, countReadSystems, type ModuleEntry } from "./moduleEntries";
import { MODULE_SYSTEMS, type ModuleCode, type ModuleExchange, type ModuleReading } from "./moduleScan";

/** The failure types of SAE J2012 that have a plain meaning. Any other is shown only as its number. */
const FAILURE_TYPES = [
	{ value: 0x11, key: "shortToGround" },
	{ value: 0x12, key: "shortToBattery" },
	{ value: 0x13, key: "openCircuit" },
	{ value: 0x15, key: "shortToBatteryOrOpen" },
	{ value: 0x16, key: "voltageLow" },
	{ value: 0x17, key: "voltageHigh" },
	{ value: 0x1b, key: "resistanceHigh" },
	{ value: 0x87, key: "missingMessage" },
	{ value: 0x88, key: "busOff" },
] as const;

const REFUSAL_REASONS = [
	{ key: "requestLength", responseCodes: [0x13] },
	{ key: "conditions", responseCodes: [0x21, 0x22] },
	{ key: "locked", responseCodes: [0x33, 0x34, 0x7e, 0x7f] },
] as const;

export function formatByte(byte: number): string {
	return byte.toString(16).toUpperCase().padStart(2, "0");
}

/** Returns the code with its failure type, such as "B0001-1B". */
export function formatModuleCode({ code, failureType }: ModuleCode): string {
	return failureType === null ? code : `${code}-${formatByte(failureType)}`;
}

export function describeFailureType({ failureType }: ModuleCode): string | undefined {
	const key = FAILURE_TYPES.find(({ value }) => value === failureType)?.key;
	return key && t(`modules.failureType.${key}`);
}

export function getEntryTitle({ system, isSystemShared, requestIds }: ModuleEntry): string {
	const title = system ? t(`modules.system.${system}`) : t("modules.unidentified");
	return system && !isSystemShared ? title : `${title} ${requestIds.join()}`;
}

/** One line, such as "Read, no codes". */
export function describeOutcome({ system, outcome, codes, module }: ModuleEntry): string {
	if (codes.length > 0) return t("modules.codeCount", { count: codes.length });
	if (outcome === "noReply" && module) return t("modules.noLongerReplies.summary");
	if (outcome === "noReply" && system === "hybrid") return t("modules.noReplyOptional");
	return t(`modules.outcome.${outcome}.summary`);
}

/** What the outcome means and what to do next. */
export function explainOutcome({ outcome, codes, module }: ModuleEntry): string {
	if (codes.length > 0) return t("modules.codesExplanation");
	if (outcome === "noReply" && module) return t("modules.noLongerReplies.explanation");
	const refusal = REFUSAL_REASONS.find(({ responseCodes }) =>
		responseCodes.some((code) => code === module?.negativeResponseCode),
	);
	return refusal ? t(`modules.refusal.${refusal.key}`) : t(`modules.outcome.${outcome}.explanation`);
}

/** Such as "5 of 7 read". */
export function describeReadCount(reading: ModuleReading): string {
	return t("modules.readCount", { readCount: countReadSystems(reading), systemCount: MODULE_SYSTEMS.length });
}

/** The scan's answer in one line, such as "3 codes, 1 failing now". */
export function describeModuleCodes({ modules }: ModuleReading): string {
	const codes = modules.flatMap((module) => module.codes);
	const failingCount = codes.filter(isFailingNow).length;
	if (failingCount > 0) return t("modules.summary.failing", { count: codes.length, failingCount });
	if (codes.length > 0) return t("modules.summary.codes", { count: codes.length });
	const count = modules.filter(({ outcome }) => outcome === "read").length;
	return count > 0 ? t("modules.summary.noCodes", { count }) : t("modules.summary.nothingRead");
}

/** Such as "2 module codes failing now". */
export function describeFailingModules(failingModules: FailingModule[]): string {
	return t("modules.failing.title", { count: countFailingCodes(failingModules) });
}

/** Such as "ABS and stability, Airbag". */
export function formatFailingSystems(failingModules: FailingModule[]): string {
	return [...new Set(failingModules.map(({ module }) => getEntryTitle(buildModuleEntry(module))))].join(", ");
}

/** Lists the requests and responses of each address. Addresses with identical traffic share one block. */
export function formatExchanges(exchanges: ModuleExchange[]): string {
	const linesByRequestId = new Map<string, string[]>();
	for (const { requestId, request, response } of exchanges) {
		const lines = [`> ${request}`, ...response.split("\n").map((line) => `< ${line}`)];
		linesByRequestId.set(requestId, [...(linesByRequestId.get(requestId) ?? []), ...lines]);
	}
	const requestIdsByTraffic = new Map<string, string[]>();
	for (const [requestId, lines] of linesByRequestId) {
		const traffic = lines.join("\n");
		requestIdsByTraffic.set(traffic, [...(requestIdsByTraffic.get(traffic) ?? []), requestId]);
	}
	return [...requestIdsByTraffic]
		.map(([traffic, requestIds]) => `${formatAddresses(requestIds.sort())}\n${traffic}`)
		.join("\n\n");
}

export function formatAddresses(requestIds: string[]): string {
	return t("modules.addresses", { count: requestIds.length, addresses: requestIds.join(" ") });
}
