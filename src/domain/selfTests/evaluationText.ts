import { t } from "@/i18n";
import { formatDateTime } from "@/lib/dateFormat";
import { joinSummary } from "@/lib/text";
import type { SelfTestEvaluation, SelfTestVerdict } from "./evaluation";
import { getTestSystem } from "./monitors";
import { getMonitorName, getSystemName } from "./monitorText";
import type { RatedTest } from "./ratedTest";

interface VerdictText {
	/** Two or three words for a tile, badge or history row. */
	summary: string;
	title: string;
	message: string;
}

interface MonitorGroup {
	title: string;
	tests: RatedTest[];
}

export function describeSelfTestVerdict({ kind, matchingTests, testCount }: SelfTestVerdict): VerdictText {
	const count = matchingTests.length;
	const systemNames = new Set(matchingTests.map(({ monitorId }) => getSystemName(getTestSystem(monitorId))));
	return {
		summary: t(`selfTests.verdict.${kind}.summary`, { count, testCount }),
		title: t(`selfTests.verdict.${kind}.title`, { count, testCount }),
		message: t(`selfTests.verdict.${kind}.message`, { systems: [...systemNames].join(", ") }),
	};
}

export function describeComparison({ previousScanAt }: SelfTestEvaluation): string | null {
	return previousScanAt === null ? null : t("selfTests.comparedWith", { date: formatDateTime(previousScanAt) });
}

export function describeMonitor({ monitorId, address }: RatedTest, hasMultipleEcus: boolean): string {
	return joinSummary([getMonitorName(monitorId), hasMultipleEcus && t("selfTests.controlUnit", { address })]);
}

/** Groups `tests` by monitor and ECU, in their order. */
export function groupByMonitor(tests: RatedTest[], hasMultipleEcus: boolean): MonitorGroup[] {
	const testsByTitle = new Map<string, RatedTest[]>();
	for (const test of tests) {
		const title = describeMonitor(test, hasMultipleEcus);
		testsByTitle.set(title, [...(testsByTitle.get(title) ?? []), test]);
	}
	return [...testsByTitle].map(([title, monitorTests]) => ({ title, tests: monitorTests }));
}
