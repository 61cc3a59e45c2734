import { t } from "@/i18n";
import { formatDateTime } from "@/lib/dateFormat";
import { joinSummary } from "@/lib/text";
import type { SelfTestAssessment, SelfTestVerdict } from "./assessment";
import { getMonitorName, getSystemName, getTestSystem } from "./monitors";
import type { RatedTest } from "./ratedTest";

interface VerdictDescription {
	/** Two or three words for a tile, badge or history row. */
	label: string;
	title: string;
	message: string;
}

export interface MonitorGroup {
	title: string;
	tests: RatedTest[];
}

export function describeSelfTestVerdict({ kind, matchingTests, testCount }: SelfTestVerdict): VerdictDescription {
	const count = matchingTests.length;
	const systemNames = new Set(matchingTests.map(({ monitorId }) => getSystemName(getTestSystem(monitorId))));
	return {
		label: t(`selfTests.verdict.${kind}.label`, { count, testCount }),
		title: t(`selfTests.verdict.${kind}.title`, { count, testCount }),
		message: t(`selfTests.verdict.${kind}.message`, { systems: [...systemNames].join(", ") }),
	};
}

export function describeComparison({ comparedWith }: SelfTestAssessment): string | null {
	return comparedWith === null ? null : t("selfTests.comparedWith", { date: formatDateTime(comparedWith) });
}

export function describeMonitor({ monitorId, address }: RatedTest, hasSeveralEcus: boolean): string {
	return joinSummary([getMonitorName(monitorId), hasSeveralEcus && t("selfTests.module", { address })]);
}

/** Groups `tests` by monitor and ECU, in their order. */
export function groupByMonitor(tests: RatedTest[], hasSeveralEcus: boolean): MonitorGroup[] {
	const testsByTitle = new Map<string, RatedTest[]>();
	for (const test of tests) {
		const title = describeMonitor(test, hasSeveralEcus);
		testsByTitle.set(title, [...(testsByTitle.get(title) ?? []), test]);
	}
	return [...testsByTitle].map(([title, monitorTests]) => ({ title, tests: monitorTests }));
}
