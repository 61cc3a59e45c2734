import { describeWarningLight } from "@/domain/codes/diagnosisText";
import { t } from "@/i18n";
import { formatDateTime } from "@/lib/dateFormat";
import { joinSummary } from "@/lib/text";
import { getClearOutcome } from "./clearOutcome";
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
	return joinSummary([t("clear.result.verifiedAt", { time }), describeWarningLight(scanAfter.reading)]);
}

export function describeEcuResponse(response: EcuResponse): { label: string; value: string } {
	const label = t("clear.result.controlUnit", { address: response.address });
	if (response.result !== "refused") return { label, value: t(`clear.result.response.${response.result}`) };
	const reasonCode = response.negativeResponseCode.toString(16).toUpperCase();
	return { label, value: t("clear.result.response.refused", { reasonCode }) };
}
