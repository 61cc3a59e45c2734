import { formatRatedCode } from "@/domain/codes/codeText";
import type { Diagnosis } from "@/domain/codes/diagnosis";
import { buildTextDocument, formatValueLine, type TextDocument } from "@/domain/reports/textDocument";
import type { UnitPreferences } from "@/domain/settings/settings";
import type { Vehicle } from "@/domain/vehicle/vehicle";
import { t } from "@/i18n";
import { evaluateUsedCar } from "./usedCarCheck";
import { describeUsedCar } from "./usedCarText";

export function buildUsedCarDocument(
	{ scan, codes }: Diagnosis,
	vehicle: Vehicle,
	preferences: UnitPreferences,
): TextDocument {
	const { title, message, findings, innocentExplanations, sellerQuestions } = describeUsedCar(
		evaluateUsedCar(scan),
		preferences,
	);
	const partialNotice = scan.status === "complete" ? null : t("scan.interrupted.message");

	return buildTextDocument({ title: t("usedCar.title"), vehicle, startedAt: scan.startedAt }, [
		{ heading: t("usedCar.section.result"), lines: [title, message, partialNotice] },
		{ heading: t("usedCar.section.flagged"), lines: findings.flagged.map(formatValueLine) },
		{ heading: t("usedCar.section.codes"), lines: codes.map(formatRatedCode) },
		{ heading: t("usedCar.section.explanations"), lines: innocentExplanations },
		{ heading: t("usedCar.section.questions"), lines: sellerQuestions },
		{ heading: t("usedCar.section.notReported"), lines: findings.notReported.map(formatValueLine) },
		{ heading: t("usedCar.section.normal"), lines: findings.normal.map(formatValueLine) },
		{ heading: t("usedCar.section.scope"), lines: [t("usedCar.scope")] },
	]);
}
