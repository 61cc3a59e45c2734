import type { LucideIcon } from "lucide-react-native";
import Activity from "lucide-react-native/icons/activity";
import ClipboardCheck from "lucide-react-native/icons/clipboard-check";
import Engine from "lucide-react-native/icons/engine";
import Eraser from "lucide-react-native/icons/eraser";
import FlaskConical from "lucide-react-native/icons/flask-conical";
import ScanSearch from "lucide-react-native/icons/scan-search";
import Unplug from "lucide-react-native/icons/unplug";
import { URGENCY_APPEARANCE } from "@/components/codes/urgencyAppearance";
import { FIX_CHECK_APPEARANCE } from "@/components/fixCheck/fixCheckAppearance";
import { MODULE_ICON } from "@/components/modules/moduleAppearance";
import { READINESS_APPEARANCE } from "@/components/readiness/readinessAppearance";
import { SELF_TEST_APPEARANCE } from "@/components/selfTests/selfTestAppearance";
import { USED_CAR_APPEARANCE } from "@/components/usedCar/usedCarAppearance";
import type { Catalog } from "@/domain/catalog/codeInfo";
import { describeClear } from "@/domain/clear/clearText";
import { summarizeCodes } from "@/domain/codes/codeText";
import { type Diagnosis, diagnoseScan } from "@/domain/codes/diagnosis";
import { describeCodeCount, describeHeadline } from "@/domain/codes/diagnosisText";
import { evaluateFixCheck } from "@/domain/fixCheck/fixCheckStatus";
import type { HistoryEntry } from "@/domain/history/historyEntry";
import { describeScanChanges } from "@/domain/history/scanChangeText";
import { isModuleScanFinished } from "@/domain/modules/moduleScan";
import { describeModuleCodes } from "@/domain/modules/moduleText";
import { evaluateReadiness } from "@/domain/readiness/readiness";
import { summarizeReadinessVerdict } from "@/domain/readiness/readinessText";
import { describeRecording } from "@/domain/recording/recordingText";
import { evaluateSelfTests } from "@/domain/selfTests/evaluation";
import { describeSelfTestVerdict } from "@/domain/selfTests/evaluationText";
import { evaluateUsedCar } from "@/domain/usedCar/usedCarCheck";
import { summarizeUsedCarVerdict } from "@/domain/usedCar/usedCarText";
import type { Vehicle } from "@/domain/vehicle/vehicle";
import { t } from "@/i18n";
import { joinSummary } from "@/lib/text";
import type { Tone } from "@/theme/tokens";

interface EntrySummary {
	icon: LucideIcon;
	tone: Tone;
	title: string;
	detail: string;
}

export function summarizeEntry(entry: HistoryEntry, vehicle: Vehicle, catalog: Catalog): EntrySummary {
	const changes = "previousScan" in entry ? describeScanChanges(entry) : "";

	switch (entry.kind) {
		case "codeScan":
			return summarizeDiagnosis(diagnoseScan(entry.record, catalog, vehicle), changes);
		case "readinessScan": {
			const { verdict } = evaluateReadiness(entry.record, vehicle);
			const title = t("history.entry.readiness", { verdict: summarizeReadinessVerdict(verdict) });
			return { icon: ClipboardCheck, tone: READINESS_APPEARANCE[verdict.kind].tone, title, detail: changes };
		}
		case "usedCarScan": {
			const { verdict } = evaluateUsedCar(entry.record);
			const detail = joinSummary([summarizeUsedCarVerdict(verdict), changes]);
			return { icon: ScanSearch, tone: USED_CAR_APPEARANCE[verdict].tone, title: t("usedCar.title"), detail };
		}
		case "clear": {
			const { title, summary } = describeClear(entry.record);
			return { icon: Eraser, tone: "neutral", title, detail: summary };
		}
		case "fixCheck": {
			const { state } = evaluateFixCheck(entry.record).decidingCode;
			const title = t("history.entry.fixCheck", { state: t(`fixCheck.state.${state}`) });
			return { ...FIX_CHECK_APPEARANCE[state], title, detail: summarizeCodes(entry.record.codes) };
		}
		case "moduleScan": {
			const partialNote = !isModuleScanFinished(entry.record) && t("history.entry.partialResults");
			const detail = joinSummary([describeModuleCodes(entry.record.reading), partialNote]);
			return { icon: MODULE_ICON, tone: "neutral", title: t("history.entry.moduleScan"), detail };
		}
		case "selfTestScan": {
			const { verdict } = evaluateSelfTests(entry.record);
			const { tone } = SELF_TEST_APPEARANCE[verdict.kind];
			return {
				icon: FlaskConical,
				tone,
				title: t("selfTests.title"),
				detail: describeSelfTestVerdict(verdict).summary,
			};
		}
		case "recording":
			return {
				icon: Activity,
				tone: "primary",
				title: t("history.entry.recording"),
				detail: describeRecording(entry.record),
			};
	}
}

function summarizeDiagnosis(diagnosis: Diagnosis, changes: string): EntrySummary {
	const { scan, headline, codes } = diagnosis;
	const { tone } = URGENCY_APPEARANCE[headline.kind];
	const result = joinSummary([codes.length > 0 && describeCodeCount(diagnosis), describeHeadline(diagnosis).title]);
	if (scan.status === "complete") return { icon: Engine, tone, title: result, detail: changes };

	const detail = joinSummary([codes.length > 0 && result, changes, t("history.entry.partialResults")]);
	return { icon: Unplug, tone, title: t(`scan.interrupted.${scan.status}`), detail };
}
