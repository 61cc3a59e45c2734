import { t } from "@/i18n";
import type { Diagnosis } from "./diagnosis";
import type { RatedCode } from "./ratedCode";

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
			return codes.length === 0
				? { title: t("urgency.noCodes.title"), advice: t("urgency.noCodes.advice") }
				: {
						title: t("urgency.noActiveCodes.title"),
						advice: t("urgency.noActiveCodes.advice", { count: codes.length }),
					};
		default:
			return { title: t(`urgency.name.${headline.kind}`), advice: t(`urgency.advice.${headline.kind}`) };
	}
}
