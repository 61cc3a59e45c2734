import { randomUUID } from "node:crypto";
import { buildScenarioVehicle } from "../../dev/sampleData/scenarioRecords";

export function buildVehicle(overrides = {}) {
	return { ...buildScenarioVehicle("misfire", randomUUID()), nickname: "Daily", ...overrides };
}

/** A petrol car with the light off and every supported monitor complete. */
export function buildMonitorStatus({ monitors = {}, ...overrides } = {}) {
	return {
		milOn: false,
		dtcCount: 0,
		ignitionType: "spark",
		monitors: {
			misfire: "complete",
			fuelSystem: "complete",
			components: "complete",
			catalyst: "complete",
			heatedCatalyst: "unsupported",
			evaporativeSystem: "complete",
			secondaryAir: "unsupported",
			acRefrigerant: "unsupported",
			oxygenSensor: "complete",
			oxygenSensorHeater: "complete",
			egr: "complete",
			...monitors,
		},
		...overrides,
	};
}

export function buildFreezeFrame(code, loadPercent) {
	return { code, values: [{ pid: "04", value: loadPercent, unit: "percent" }] };
}

/** A fully read car whose light is on if it has a stored code. `states` overrides the read state of each step. */
export function buildReading({
	stored = [],
	pending = [],
	permanent = [],
	frames = [],
	emissionsStatus = {},
	states = {},
} = {}) {
	return {
		emissionsStatus: {
			state: states.emissionsStatus ?? "complete",
			monitorStatus: buildMonitorStatus({ milOn: stored.length > 0, dtcCount: stored.length }),
			distanceSinceClearKm: 1200,
			warmUpsSinceClear: 60,
			distanceWithMilOnKm: 0,
			...emissionsStatus,
		},
		stored: { state: states.stored ?? "complete", codes: stored },
		pending: { state: states.pending ?? "complete", codes: pending },
		permanent: { state: states.permanent ?? "complete", codes: permanent },
		freezeFrames: { state: states.freezeFrames ?? "complete", frames },
	};
}

export function buildScanMetadata() {
	return {
		id: randomUUID(),
		vehicleId: randomUUID(),
		startedAt: new Date().toISOString(),
		status: "complete",
		failure: null,
	};
}

export function buildCodeScan(overrides = {}) {
	return {
		...buildScanMetadata(),
		type: "codes",
		reading: buildReading(),
		...overrides,
	};
}

export function buildCodeInfo(overrides = {}) {
	return {
		code: "P0171",
		system: "fuel",
		title: "Title",
		explanation: "Explanation.",
		symptoms: "Symptoms.",
		baseUrgency: "fixSoon",
		isSafetyCritical: false,
		causes: [{ text: "Cause", cost: "low" }],
		firstCheck: { text: "Check.", cost: "free", minutes: 5 },
		definingMake: null,
		override: null,
		...overrides,
	};
}
