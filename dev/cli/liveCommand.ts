import { z } from "zod";
import { AbortError } from "@/lib/abort";
import { pollSensors, type SensorSample } from "@/obd/j1979/sensorPolling";
import { getSupportedSensors } from "@/obd/j1979/supportedPids";
import type { VehicleSession } from "@/obd/j1979/vehicleSession";
import { parseOptions } from "./options";
import { endpointSchema, runWithSession } from "./tcpSession";

const optionsSchema = endpointSchema.extend({
	pids: z.string().transform((text) => text.split(",").map((pid) => pid.trim().toUpperCase().padStart(2, "0"))),
	"duration-seconds": z.coerce.number("Expected a number of seconds").positive(),
});

export async function runLiveCommand(args: string[]): Promise<void> {
	const { pids, "duration-seconds": durationSeconds, ...endpoint } = parseOptions(args, optionsSchema);
	const sampleCount = await runWithSession(endpoint, (session) => countSamples(session, pids, durationSeconds * 1000));
	console.log(JSON.stringify({ sampleCount, samplesPerSecond: sampleCount / durationSeconds }));
}

/** Polls every PID equally often for `durationMs`, and counts the samples that have a value. */
export async function countSamples(session: VehicleSession, pids: string[], durationMs: number): Promise<number> {
	const supportedPids: string[] = getSupportedSensors(session.profile).map(({ pid }) => pid);
	const unsupportedPids = pids.filter((pid) => !supportedPids.includes(pid));
	if (unsupportedPids.length > 0) throw new Error(`Unsupported pids=${unsupportedPids}; the car has ${supportedPids}`);

	let sampleCount = 0;
	const onSamples = (samples: SensorSample[]): void => {
		sampleCount += samples.filter(({ value }) => value !== null).length;
	};
	const controller = new AbortController();
	const timer = setTimeout(() => controller.abort(), durationMs);
	try {
		await pollSensors(session, { pids, signal: controller.signal, onSamples, slowIntervalMs: 0 });
	} catch (error) {
		if (!(error instanceof AbortError)) throw error;
	} finally {
		clearTimeout(timer);
	}
	return sampleCount;
}
