import { summarizeCodes } from "@/domain/codes/codeText";
import type { Diagnosis } from "@/domain/codes/diagnosis";
import { describeHeadlineWithCode } from "@/domain/codes/diagnosisText";
import { t } from "@/i18n";

interface DriveWarning {
	kind: "fixNow" | "notKnown";
	message: string;
}

/** Returns why driving to complete the monitors may be unsafe, or null if nothing suggests that. */
export function findDriveWarning(diagnosis: Diagnosis, untestedFixNowCodes: string[]): DriveWarning | null {
	const { kind } = diagnosis.headline;
	const { advice } = describeHeadlineWithCode(diagnosis);
	if (kind === "fixNow") return { kind, message: advice };
	if (untestedFixNowCodes.length > 0) {
		return { kind: "fixNow", message: t("fixCheck.fixNowWarning", { codes: summarizeCodes(untestedFixNowCodes) }) };
	}
	return kind === "notKnown" ? { kind, message: advice } : null;
}
