import type { Catalog } from "@/domain/catalog/codeInfo";
import { lookUpCodeTitle } from "@/domain/codes/codeText";
import { describeFreezeFrame } from "@/domain/codes/freezeFrameText";
import { buildTextDocument, formatValueLine, type TextDocument } from "@/domain/reports/textDocument";
import type { UnitPreferences } from "@/domain/settings/settings";
import type { Vehicle } from "@/domain/vehicle/vehicle";
import { t } from "@/i18n";
import { joinSummary } from "@/lib/text";
import { listClearChanges } from "./clearOutcome";
import type { ClearRecord } from "./clearRecord";
import { describeClear, describeEcuResponse, describeVerification } from "./clearText";

export function buildClearDocument(
	record: ClearRecord,
	vehicle: Vehicle,
	catalog: Catalog,
	preferences: UnitPreferences,
): TextDocument {
	const { title, summary, message } = describeClear(record);
	const codeLines = listClearChanges(record).map(({ code, kind }) =>
		joinSummary([code, lookUpCodeTitle(code, catalog, vehicle), t(`fixCheck.change.${kind}`)]),
	);
	return buildTextDocument({ title: t("clear.documentTitle"), vehicle, startedAt: record.startedAt }, [
		{ heading: title, lines: [summary, message, describeVerification(record)] },
		{ heading: t("clear.result.codes"), lines: codeLines },
		{
			heading: t("clear.result.controlUnits"),
			lines: record.ecuResponses.map(describeEcuResponse).map(formatValueLine),
		},
		...record.scanBefore.reading.freezeFrames.frames.map((frame) => ({
			heading: t("clear.result.freezeFrame", { code: frame.code }),
			lines: describeFreezeFrame(frame, preferences).map(formatValueLine),
		})),
	]);
}
