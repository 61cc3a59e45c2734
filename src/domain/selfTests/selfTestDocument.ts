import { buildTextDocument, type TextDocument } from "@/domain/reports/textDocument";
import type { UnitPreferences } from "@/domain/settings/settings";
import type { Vehicle } from "@/domain/vehicle/vehicle";
import { t } from "@/i18n";
import type { SelfTestEvaluation } from "./evaluation";
import { describeComparison, describeSelfTestVerdict, groupByMonitor } from "./evaluationText";
import { getMonitorName } from "./monitorText";
import { describeTest, formatTestLine } from "./testText";

export function buildSelfTestDocument(
	evaluation: SelfTestEvaluation,
	vehicle: Vehicle,
	preferences: UnitPreferences,
): TextDocument {
	const { scan, verdict, tests, hasMultipleEcus } = evaluation;
	const { title, message } = describeSelfTestVerdict(verdict);
	const partialNotice = scan.reading.state === "incomplete" ? t("scan.interrupted.message") : null;
	const summaryLines = [title, message, partialNotice, describeComparison(evaluation)];

	return buildTextDocument({ title: t("selfTests.title"), vehicle, startedAt: scan.startedAt }, [
		{ heading: t("selfTests.section.summary"), lines: summaryLines },
		{ heading: t("selfTests.section.unread"), lines: scan.reading.unreadMonitorIds.map(getMonitorName) },
		...groupByMonitor(tests, hasMultipleEcus).map((group) => ({
			heading: group.title,
			// Workshop manuals list tests by these two IDs.
			lines: group.tests.map(
				(test) => `[${test.monitorId} ${test.testId}] ${formatTestLine(describeTest(test, preferences))}`,
			),
		})),
	]);
}
