import type { Protocol } from "@/domain/adapter/adapter";

export type ProtocolFamily = "j1850" | "kLine" | "can11" | "can29";

export const FAMILY_BY_PROTOCOL: Record<Protocol, ProtocolFamily> = {
	"1": "j1850",
	"2": "j1850",
	"3": "kLine",
	"4": "kLine",
	"5": "kLine",
	"6": "can11",
	"7": "can29",
	"8": "can11",
	"9": "can29",
};

export function isCanProtocol(protocol: Protocol): boolean {
	const family = FAMILY_BY_PROTOCOL[protocol];
	return family === "can11" || family === "can29";
}
