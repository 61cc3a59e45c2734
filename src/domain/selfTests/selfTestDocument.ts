import { buildTextDocument, type TextDocument } from "@/domain/reports/textDocument";
import type { UnitPreferences } from "@/domain/settings/settings";
import type { Vehicle } from "@/domain/vehicle/vehicle";
import { t } from "@/i18n";
import type { SelfTestAssessment } from "./assessment";
import { describeComparison, describeSelfTestVerdict, groupByMonitor } from "./assessmentText";
import { getMonitorName } from "./monitors";
import { describeTest, formatTestLine } from "./testText";

export function buildSelfTestDocument(
	assessment: SelfTestAssessment,
	vehicle: Vehicle,
	preferences: UnitPreferences,
): TextDocument {
	const { scan, verdict, tests, hasSeveralEcus } = assessment;
	const { title, message } = describeSelfTestVerdict(verdict);
	const partialNotice = scan.reading.state === "incomplete" ? t("scan.interrupted.message") : null;
	const summaryLines = [title, message, partialNotice, describeComparison(assessment)];

	return buildTextDocument({ title: t("selfTests.title"), vehicle, startedAt: scan.startedAt }, [
		{ heading: t("selfTests.section.summary"), lines: summaryLines.filter((line) => line !== null) },
		{ heading: t("selfTests.section.unread"), lines: scan.reading.unreadMonitorIds.map(getMonitorName) },
		...groupByMonitor(tests, hasSeveralEcus).map((group) => ({
			heading: group.title,
			// Workshop manuals list tests by these two IDs.
			lines: group.tests.map(
				(test) => `[${test.monitorId} ${test.testId}] ${formatTestLine(describeTest(test, preferences))}`,
			),
		})),
	]);
}
