import type { VehicleProfile } from "@/domain/vehicle/vehicleProfile";
import { waitForMs } from "@/lib/abort";
import type { ElmChannel } from "../elm327/elmChannel";
import { buildPidRequest, decodeSensorValue, splitPidRecords } from "../j1979/pidRecords";
import { findSourceRecord, readSensorValues } from "../j1979/sensorReader";
import { buildSearchTarget, findEngineRequestId } from "./canIds";
import { ScanStoppedError } from "./scanStop";

const SPEED_PID = "0D";
/** Some ECUs report FF when they have no speed signal. */
const INVALID_SPEED = 0xff;

const STANDSTILL_DURATION_MS = 3000;
const SAMPLE_INTERVAL_MS = 250;
const MAX_ATTEMPT_COUNT = 3;
const MAX_CHECK_AGE_MS = 5000;
/** Leaves time for one more module request within `MAX_CHECK_AGE_MS`. */
const RECHECK_AFTER_MS = 3500;

/** Both checks throw `ScanStoppedError` unless the car reports a speed of 0. */
export interface SpeedGuard {
	/** Requires a speed of 0 for 3 s. */
	waitForStandstill(): Promise<void>;
	recheckSpeed(): Promise<void>;
	isRecheckDue(): boolean;
	/** True while the latest check is recent enough to permit a module request. */
	isCheckValid(): boolean;
}

interface SpeedGuardOptions {
	profile: VehicleProfile;
	/** The search's filter, which a recheck shares to save commands. */
	responseIdBits: string;
	signal: AbortSignal | undefined;
}

export function createSpeedGuard(
	channel: ElmChannel,
	{ profile, responseIdBits, signal }: SpeedGuardOptions,
): SpeedGuard {
	const engineRequestId = findEngineRequestId(profile);
	let lastCheckMs = Number.NEGATIVE_INFINITY;

	async function readSpeed(): Promise<number> {
		for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
			const [speed = null] = await readSensorValues(channel, profile, [SPEED_PID]);
			if (isValidSpeed(speed)) return speed;
			await waitForMs(SAMPLE_INTERVAL_MS, signal);
		}
		throw new ScanStoppedError("speedUnknown");
	}

	/** Takes two commands, whereas `readSpeed` must first undo the module settings. */
	async function readEngineEcuSpeed(): Promise<number | null> {
		if (engineRequestId === undefined) return null;
		const target = buildSearchTarget(engineRequestId, responseIdBits);
		const { messages } = await channel.requestModule(buildPidRequest("01", [SPEED_PID]), target);
		const records = messages.flatMap((message) => splitPidRecords(message, "01", [SPEED_PID]));
		const speed = decodeSensorValue(findSourceRecord(profile, records, SPEED_PID));
		return isValidSpeed(speed) ? speed : null;
	}

	function assertStopped(speed: number): void {
		if (speed > 0) throw new ScanStoppedError("vehicleMoving");
		lastCheckMs = channel.getLastSendTimeMs();
	}

	return {
		waitForStandstill: async () => {
			assertStopped(await readSpeed());
			const endMs = lastCheckMs + STANDSTILL_DURATION_MS;
			while (lastCheckMs < endMs) {
				await waitForMs(SAMPLE_INTERVAL_MS, signal);
				assertStopped(await readSpeed());
			}
		},
		recheckSpeed: async () => assertStopped((await readEngineEcuSpeed()) ?? (await readSpeed())),
		isRecheckDue: () => performance.now() - lastCheckMs >= RECHECK_AFTER_MS,
		isCheckValid: () => performance.now() - lastCheckMs <= MAX_CHECK_AGE_MS,
	};
}

function isValidSpeed(speed: number | null): speed is number {
	return speed !== null && speed !== INVALID_SPEED;
}
