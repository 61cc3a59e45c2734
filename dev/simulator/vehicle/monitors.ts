import type { Ecu } from "../scenarios/scenario";

/** Non-continuous monitors: the bit in bytes C and D of PID 01, and the distance after a clear that completes each. */
const MONITORS = {
	catalyst: { bitIndex: 0, completionKm: 90, isBlockedByFault: true },
	heatedCatalyst: { bitIndex: 1, completionKm: 90, isBlockedByFault: true },
	evaporativeSystem: { bitIndex: 2, completionKm: 140, isBlockedByFault: true },
	secondaryAir: { bitIndex: 3, completionKm: 40, isBlockedByFault: false },
	acRefrigerant: { bitIndex: 4, completionKm: 40, isBlockedByFault: false },
	oxygenSensor: { bitIndex: 5, completionKm: 25, isBlockedByFault: false },
	oxygenSensorHeater: { bitIndex: 6, completionKm: 10, isBlockedByFault: false },
	egr: { bitIndex: 7, completionKm: 40, isBlockedByFault: false },
	nmhcCatalyst: { bitIndex: 0, completionKm: 120, isBlockedByFault: true },
	noxAftertreatment: { bitIndex: 1, completionKm: 90, isBlockedByFault: true },
	boostPressure: { bitIndex: 3, completionKm: 10, isBlockedByFault: false },
	exhaustGasSensor: { bitIndex: 5, completionKm: 25, isBlockedByFault: false },
	particulateFilter: { bitIndex: 6, completionKm: 140, isBlockedByFault: true },
};

export type MonitorName = keyof typeof MONITORS;

const MIL_ON = 0x80;
const COMPRESSION_IGNITION = 0x08;
const ALL_CONTINUOUS_MONITORS = 0x07;
const COMPONENTS_MONITOR = 0x04;

function encodeMonitorBits(names: MonitorName[]): number {
	return names.reduce((bits, name) => bits | (1 << MONITORS[name].bitIndex), 0);
}

/** Encodes bytes B, C and D, which PIDs 01 and 41 share. */
export function encodeReadiness(ecu: Ecu): number[] {
	const continuousBits = ecu.supportedMonitors.length > 0 ? ALL_CONTINUOUS_MONITORS : COMPONENTS_MONITOR;
	return [
		continuousBits | (ecu.ignitionType === "compression" ? COMPRESSION_IGNITION : 0),
		encodeMonitorBits(ecu.supportedMonitors),
		encodeMonitorBits(ecu.incompleteMonitors),
	];
}

export function encodeMonitorStatus(ecu: Ecu): number[] {
	return [(ecu.isMilOn ? MIL_ON : 0) | ecu.storedCodes.length, ...encodeReadiness(ecu)];
}

export function canMonitorComplete(name: MonitorName, ecu: Ecu): boolean {
	const { completionKm, isBlockedByFault } = MONITORS[name];
	return ecu.distanceSinceClearKm >= completionKm && !(isBlockedByFault && ecu.isMilOn);
}
