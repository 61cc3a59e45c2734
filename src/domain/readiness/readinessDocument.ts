import { formatRatedCode } from "@/domain/codes/codeText";
import { describeWarningLight } from "@/domain/codes/diagnosisText";
import type { RatedCode } from "@/domain/codes/ratedCode";
import { buildTextDocument, type TextDocument } from "@/domain/reports/textDocument";
import type { UnitPreferences } from "@/domain/settings/settings";
import type { Vehicle } from "@/domain/vehicle/vehicle";
import { t } from "@/i18n";
import type { Readiness } from "./readiness";
import { describeReadiness } from "./readinessText";

export function buildReadinessDocument(
	readiness: Readiness,
	vehicle: Vehicle,
	preferences: UnitPreferences,
	codes: RatedCode[],
): TextDocument {
	const { startedAt, status: scanStatus, reading } = readiness.scan;
	const { title, reason, advice, progress, distanceSinceClear, monitors, rules } = describeReadiness(
		readiness,
		preferences,
	);
	const partialNotice = scanStatus === "complete" ? null : t("scan.interrupted.message");
	const resultLines = [title, reason, advice, partialNotice, describeWarningLight(reading), distanceSinceClear];

	return buildTextDocument({ title: t("readiness.title"), vehicle, startedAt }, [
		{ heading: t("readiness.section.result"), lines: resultLines },
		{ heading: t("readiness.section.codes"), lines: codes.map(formatRatedCode) },
		{
			heading: progress ?? t("readiness.section.monitors"),
			lines: monitors.map(({ name, status }) => `${name}: ${status}`),
		},
		{ heading: rules.name, lines: [rules.summary, rules.scope] },
	]);
}
