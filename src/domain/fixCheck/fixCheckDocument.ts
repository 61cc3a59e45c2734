import type { Catalog } from "@/domain/catalog/codeInfo";
import { lookUpCodeTitle } from "@/domain/codes/codeText";
import { buildTextDocument, type TextDocument } from "@/domain/reports/textDocument";
import type { UnitPreferences } from "@/domain/settings/settings";
import type { Vehicle } from "@/domain/vehicle/vehicle";
import { t } from "@/i18n";
import { formatDateTime } from "@/lib/dateFormat";
import { joinSummary } from "@/lib/text";
import type { FixCheck } from "./fixCheck";
import { evaluateFixCheck } from "./fixCheckStatus";
import { describeCodeProgress, describeFixCheck, describeObservation } from "./fixCheckText";

export function buildFixCheckDocument(
	fixCheck: FixCheck,
	vehicle: Vehicle,
	catalog: Catalog,
	preferences: UnitPreferences,
): TextDocument {
	const status = evaluateFixCheck(fixCheck);
	const { title, message } = describeFixCheck(status, preferences);
	const codeLines = status.codes.map((progress) => {
		const { label, detail } = describeCodeProgress(progress, preferences);
		return joinSummary([progress.code, lookUpCodeTitle(progress.code, catalog, vehicle), label, detail]);
	});
	const scanLines = fixCheck.observations.map((observation) => {
		const { result, distance } = describeObservation(observation, fixCheck.codes, preferences);
		return joinSummary([formatDateTime(observation.scannedAt), distance, result]);
	});
	return buildTextDocument({ title: t("fixCheck.title"), vehicle, startedAt: fixCheck.startedAt }, [
		{ heading: title, lines: [message] },
		{ heading: t("fixCheck.section.codes"), lines: codeLines },
		{ heading: t("fixCheck.section.scans"), lines: scanLines },
	]);
}
