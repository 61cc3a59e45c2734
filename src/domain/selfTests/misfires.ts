import type { SelfTestEvaluation } from "./evaluation";
import { getTestKind, isCylinderMonitor } from "./monitors";
import { isMisfireCount, type RatedTest, type TestOutcome } from "./ratedTest";

export const MISFIRE_PERIODS = ["latest", "average"] as const;
const OUTCOMES_BY_SEVERITY: TestOutcome[] = ["failed", "nearLimit", "unrated", "passed"];

export type MisfirePeriod = (typeof MISFIRE_PERIODS)[number];

/** A null count was not reported or not read. */
interface CylinderMisfires extends Record<MisfirePeriod, RatedTest | null> {
	monitorId: string;
}

export interface EcuMisfires {
	address: string;
	cylinders: CylinderMisfires[];
}

export function isCylinderMisfireCount(test: RatedTest): boolean {
	return isMisfireCount(test) && isCylinderMonitor(test.monitorId);
}

/** Lists each ECU that counts misfires. An unread cylinder is included, so that the chart shows the gap. */
export function listMisfires({ scan, tests }: SelfTestEvaluation): EcuMisfires[] {
	const counts = tests.filter(isCylinderMisfireCount);
	const unreadMonitorIds = scan.reading.unreadMonitorIds.filter(isCylinderMonitor);

	return [...new Set(counts.map(({ address }) => address))].map((address) => {
		const ecuCounts = counts.filter((test) => test.address === address);
		const monitorIds = new Set([...ecuCounts.map(({ monitorId }) => monitorId), ...unreadMonitorIds]);
		return { address, cylinders: [...monitorIds].sort().map((monitorId) => buildCylinder(monitorId, ecuCounts)) };
	});
}

/** Returns the period to show first, so that a clean last drive does not hide a failed average. */
export function getWorstPeriod(cylinders: CylinderMisfires[]): MisfirePeriod {
	for (const outcome of OUTCOMES_BY_SEVERITY) {
		const period = MISFIRE_PERIODS.find((key) => cylinders.some((cylinder) => cylinder[key]?.outcome === outcome));
		if (period) return period;
	}
	return "latest";
}

function buildCylinder(monitorId: string, ecuCounts: RatedTest[]): CylinderMisfires {
	const counts = ecuCounts.filter((test) => test.monitorId === monitorId);
	return {
		monitorId,
		latest: counts.find((test) => getTestKind(test) === "latestMisfires") ?? null,
		average: counts.find((test) => getTestKind(test) === "averageMisfires") ?? null,
	};
}
