import type { Catalog } from "@/domain/catalog/codeInfo";
import { describeWarningLight } from "@/domain/codes/diagnosisText";
import { describeFreezeFrame } from "@/domain/codes/freezeFrameText";
import { lookUpCodeTitle } from "@/domain/fixCheck/codeTitle";
import { buildTextDocument, type TextDocument } from "@/domain/reports/textDocument";
import type { UnitPreferences } from "@/domain/settings/settings";
import type { Vehicle } from "@/domain/vehicle/vehicle";
import { t } from "@/i18n";
import { formatDateTime } from "@/lib/dateFormat";
import { joinSummary } from "@/lib/text";
import { getClearOutcome, listClearChanges } from "./clearOutcome";
import type { ClearRecord, EcuResponse } from "./clearRecord";

export function describeClear(record: ClearRecord): { title: string; summary: string; message: string } {
	const outcome = getClearOutcome(record);
	return {
		title: t(`clear.outcome.${outcome}.title`),
		summary: t(`clear.outcome.${outcome}.summary`),
		message: t(`clear.outcome.${outcome}.message`),
	};
}

/** Returns when the codes were read again and the state of the warning light then, or null if they were not. */
export function describeVerification({ scanAfter }: ClearRecord): string | null {
	if (!scanAfter) return null;
	const time = formatDateTime(scanAfter.startedAt);
	return joinSummary([t("clear.result.readAgain", { time }), describeWarningLight(scanAfter.reading)]);
}

export function describeEcuResponse(response: EcuResponse): { label: string; value: string } {
	const label = t("clear.result.controlUnit", { address: response.address });
	if (response.result !== "refused") return { label, value: t(`clear.result.response.${response.result}`) };
	const reasonCode = response.negativeResponseCode.toString(16).toUpperCase();
	return { label, value: t("clear.result.response.refused", { reasonCode }) };
}

export function buildClearDocument(
	record: ClearRecord,
	vehicle: Vehicle,
	catalog: Catalog,
	preferences: UnitPreferences,
): TextDocument {
	const { title, summary, message } = describeClear(record);
	const formatValue = ({ label, value }: { label: string; value: string }): string => `${label}: ${value}`;
	const codeLines = listClearChanges(record).map(({ code, kind }) =>
		joinSummary([code, lookUpCodeTitle(code, catalog, vehicle), t(`fixCheck.change.${kind}`)]),
	);
	return buildTextDocument({ title: t("clear.documentTitle"), vehicle, startedAt: record.startedAt }, [
		{ heading: title, lines: [summary, message, describeVerification(record)].filter((line) => line !== null) },
		{ heading: t("clear.result.codes"), lines: codeLines },
		{ heading: t("clear.result.controlUnits"), lines: record.ecuResponses.map(describeEcuResponse).map(formatValue) },
		...record.scanBefore.reading.freezeFrames.frames.map((frame) => ({
			heading: t("clear.result.freezeFrame", { code: frame.code }),
			lines: describeFreezeFrame(frame, preferences).map(formatValue),
		})),
	]);
}
