import { z } from "zod";
import { getConnectionFailure } from "@/domain/adapter/connectionFailure";
import { listModuleEntries } from "@/domain/modules/moduleEntries";
import type { ModuleReading } from "@/domain/modules/moduleScan";
import { scanModules } from "@/obd/modules/moduleScanner";
import { ScanStoppedError } from "@/obd/modules/scanStop";
import { parseOptions } from "./options";
import { endpointSchema, runWithSession } from "./tcpSession";

const optionsSchema = endpointSchema.extend({ make: z.string().default("") });

/** A scan that stops or fails still prints what it had read. */
export async function runModulesCommand(args: string[]): Promise<void> {
	const { make, ...endpoint } = parseOptions(args, optionsSchema);
	let partialModules: object[] = [];
	const onProgress = (partial: ModuleReading): void => {
		partialModules = summarizeModules(partial);
	};
	try {
		const reading = await runWithSession(endpoint, (session) =>
			scanModules(session, { savedMake: make, knownModules: null, mode: "automatic", onProgress }),
		);
		const { stopReason } = reading;
		console.log(JSON.stringify({ status: getStatus(reading), stopReason, modules: summarizeModules(reading) }));
	} catch (error) {
		if (error instanceof ScanStoppedError) {
			console.log(JSON.stringify({ status: "blocked", stopReason: error.reason, modules: [] }));
			return;
		}
		console.log(JSON.stringify({ status: "failed", failure: getConnectionFailure(error), modules: partialModules }));
		throw error;
	}
}

function getStatus({ stopReason, search }: ModuleReading): string {
	if (stopReason === "notCan") return "unsupported";
	return stopReason === null && search.state !== "partial" ? "complete" : "incomplete";
}

function summarizeModules(reading: ModuleReading): object[] {
	return listModuleEntries(reading).map(({ system, module, outcome, codes }) => ({
		system: system ?? "unidentified",
		address: module?.requestId ?? null,
		outcome,
		codes,
	}));
}
