/** The operating point from which every sensor value is derived. */
export interface EngineConditions {
	timeSeconds: number;
	rpm: number;
	speedKmPerHour: number;
	loadPercent: number;
	pedalPercent: number;
	coolantCelsius: number;
	shortTrimPercent: number;
	longTrimPercent: number;
	/** The closed-loop oscillation of the mixture, from -1 (lean) to 1 (rich). */
	mixture: number;
	batteryVolts: number;
}

interface EngineInputs {
	timeSeconds: number;
	isEngineRunning: boolean;
	speedKmPerHour: number;
	hasAirLeak: boolean;
}

const THROTTLE_CYCLE_SECONDS = 47;
const THROTTLE_PULSES = [
	{ peakSeconds: 9, widthSeconds: 2.2, amplitude: 1 },
	{ peakSeconds: 22, widthSeconds: 1.3, amplitude: 0.45 },
	{ peakSeconds: 35, widthSeconds: 3, amplitude: 0.75 },
];
const MIXTURE_PERIOD_SECONDS = 2.4;

function getSine(timeSeconds: number, periodSeconds: number): number {
	return Math.sin((2 * Math.PI * timeSeconds) / periodSeconds);
}

/** Returns a smooth signal in [-1, 1] with no visible period. */
export function getDrift(timeSeconds: number, periodSeconds: number): number {
	return 0.6 * getSine(timeSeconds, periodSeconds) + 0.4 * getSine(timeSeconds, periodSeconds / Math.E);
}

/** Returns the throttle demand in [0, 1]: idle with occasional Gaussian pulses. */
function getThrottleDemand(timeSeconds: number): number {
	const cycleSeconds = timeSeconds % THROTTLE_CYCLE_SECONDS;
	return THROTTLE_PULSES.reduce(
		(demand, { peakSeconds, widthSeconds, amplitude }) =>
			demand + amplitude * Math.exp(-(((cycleSeconds - peakSeconds) / widthSeconds) ** 2)),
		0,
	);
}

export function getEngineConditions(inputs: EngineInputs): EngineConditions {
	const { timeSeconds, isEngineRunning, speedKmPerHour, hasAirLeak } = inputs;
	const learnedTrimPercent = hasAirLeak ? 14.8 : 1.6;
	if (!isEngineRunning) {
		return {
			timeSeconds,
			speedKmPerHour,
			rpm: 0,
			loadPercent: 0,
			pedalPercent: 0,
			coolantCelsius: 84,
			shortTrimPercent: 0,
			longTrimPercent: learnedTrimPercent,
			mixture: 0,
			batteryVolts: 12.6,
		};
	}
	const demand = getThrottleDemand(timeSeconds);
	// Engine speed lags the throttle because of inertia.
	const laggedDemand = getThrottleDemand(timeSeconds - 0.7);
	// The controller corrects the mixture a quarter of a period after the sensor reports it.
	const correction = -getSine(timeSeconds - MIXTURE_PERIOD_SECONDS / 4, MIXTURE_PERIOD_SECONDS);
	return {
		timeSeconds,
		speedKmPerHour,
		rpm: 760 + 18 * speedKmPerHour + 1750 * laggedDemand + 16 * getDrift(timeSeconds, 3.1),
		loadPercent: 21 + 0.2 * speedKmPerHour + 38 * demand + 0.9 * getDrift(timeSeconds, 4.3),
		pedalPercent: 0.15 * speedKmPerHour + 22 * demand,
		coolantCelsius: 91 + 2 * getSine(timeSeconds, 140),
		shortTrimPercent: 2.2 * correction + 1.8 * getDrift(timeSeconds, 13) + 3 * (demand - laggedDemand),
		longTrimPercent: learnedTrimPercent * (1 - 0.25 * laggedDemand) + 0.9 * getDrift(timeSeconds, 37),
		mixture: Math.tanh(2 * getSine(timeSeconds + 0.2 * getDrift(timeSeconds, 11), MIXTURE_PERIOD_SECONDS)),
		batteryVolts: 14.1 + 0.2 * laggedDemand + 0.04 * getDrift(timeSeconds, 7),
	};
}
