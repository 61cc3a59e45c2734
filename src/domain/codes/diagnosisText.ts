import { t } from "@/i18n";
import type { CodeReading } from "./codeScan";
import { type Diagnosis, hasAllCodes } from "./diagnosis";
import type { RatedCode } from "./ratedCode";
import { isMisfireCode } from "./urgency";

export interface HeadlineText {
	title: string;
	/** Whether the car can be driven, or why that is not known. */
	advice: string;
}

export function getCodeTitle({ codeInfo }: RatedCode): string {
	return codeInfo?.title ?? t("urgency.unratedCodeTitle");
}

export function describeHeadline({ headline, codes }: Diagnosis): HeadlineText {
	switch (headline.kind) {
		case "notKnown":
			return { title: t("urgency.notKnown.title"), advice: t(`urgency.notKnown.${headline.reason}`) };
		case "noCodes":
			return { title: t("urgency.noCodes.title"), advice: t("urgency.noCodes.advice") };
		case "noCodesYet":
			return codes.length === 0
				? { title: t("urgency.noCodesYet.title"), advice: t("urgency.noCodesYet.advice") }
				: {
						title: t("urgency.noActiveCodes.title"),
						advice: t("urgency.noActiveCodes.advice", { count: codes.length }),
					};
		default:
			return { title: t(`urgency.name.${headline.kind}`), advice: t(`urgency.advice.${headline.kind}`) };
	}
}

/** For a banner that is shown without the list of codes: its advice starts with the most serious code's title. */
export function describeHeadlineWithCode(diagnosis: Diagnosis): HeadlineText {
	const { headline } = diagnosis;
	const { title, advice } = describeHeadline(diagnosis);
	if (!("mostSeriousCode" in headline)) return { title, advice };
	return {
		title,
		advice: t("dashboard.headlineWithCode", { codeTitle: getCodeTitle(headline.mostSeriousCode), advice }),
	};
}

export function describeCodeCount({ scan, codes }: Diagnosis): string {
	if (codes.length > 0) return t("codes.count", { count: codes.length });
	return hasAllCodes(scan) ? t("codes.noCodes") : t("codes.partialResults");
}

/** Returns null unless an ECU reported the light on, or every ECU reported it off. */
export function describeWarningLight({ emissionsStatus }: CodeReading): string | null {
	if (emissionsStatus.monitorStatus?.milOn) return t("codes.warningLightOn");
	return emissionsStatus.state === "complete" ? t("codes.warningLightOff") : null;
}

/** Returns what the code's urgency means for the driver, and the rule that decided it. */
export function explainUrgency({ code, urgency, rule }: RatedCode): string {
	const sentences: string[] = [t(`urgency.advice.${urgency}`), t(`codes.rule.${rule}`)];
	// The advice for the lower urgencies already has this warning.
	if (isMisfireCode(code) && urgency === "fixNow") sentences.push(t("codes.detail.misfireWarning"));
	return sentences.join(" ");
}
