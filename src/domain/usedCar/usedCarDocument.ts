import type { Diagnosis } from "@/domain/codes/diagnosis";
import { getCodeTitle } from "@/domain/codes/diagnosisText";
import type { RatedCode } from "@/domain/codes/ratedCode";
import { buildTextDocument, type TextDocument } from "@/domain/reports/textDocument";
import type { UnitPreferences } from "@/domain/settings/settings";
import type { Vehicle } from "@/domain/vehicle/vehicle";
import { t } from "@/i18n";
import { joinSummary } from "@/lib/text";
import { evaluateUsedCar } from "./usedCarCheck";
import { describeUsedCar, type FindingText } from "./usedCarText";

export function buildUsedCarDocument(
	{ scan, codes }: Diagnosis,
	vehicle: Vehicle,
	preferences: UnitPreferences,
): TextDocument {
	const { title, message, findings, innocentExplanations, sellerQuestions } = describeUsedCar(
		evaluateUsedCar(scan),
		preferences,
	);
	const interruptionLines = scan.status === "complete" ? [] : [t("scan.interrupted.message")];

	return buildTextDocument({ title: t("usedCar.title"), vehicle, startedAt: scan.startedAt }, [
		{ heading: t("usedCar.section.result"), lines: [title, message, ...interruptionLines] },
		{ heading: t("usedCar.section.flagged"), lines: findings.flagged.map(formatFinding) },
		{ heading: t("usedCar.section.codes"), lines: codes.map(formatCode) },
		{ heading: t("usedCar.section.explanations"), lines: innocentExplanations },
		{ heading: t("usedCar.section.questions"), lines: sellerQuestions },
		{ heading: t("usedCar.section.notReported"), lines: findings.notReported.map(formatFinding) },
		{ heading: t("usedCar.section.normal"), lines: findings.normal.map(formatFinding) },
		{ heading: t("usedCar.section.scope"), lines: [t("usedCar.scope")] },
	]);
}

function formatFinding({ name, value }: FindingText): string {
	return `${name}: ${value}`;
}

function formatCode(ratedCode: RatedCode): string {
	const kinds = ratedCode.kinds.map((kind) => t(`codes.kind.${kind}`));
	return joinSummary([ratedCode.code, getCodeTitle(ratedCode), kinds.join(", ")]);
}
