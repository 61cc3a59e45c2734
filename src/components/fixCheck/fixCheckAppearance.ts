import Ban from "lucide-react-native/icons/ban";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleDashed from "lucide-react-native/icons/circle-dashed";
import CirclePlus from "lucide-react-native/icons/circle-plus";
import CircleQuestionMark from "lucide-react-native/icons/circle-question-mark";
import Equal from "lucide-react-native/icons/equal";
import Eraser from "lucide-react-native/icons/eraser";
import Hourglass from "lucide-react-native/icons/hourglass";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import type { StatusAppearance } from "@/components/ui/statusAppearance";
import type { ClearChange, ClearOutcome } from "@/domain/clear/clearOutcome";
import type { CodeChangeKind } from "@/domain/codes/codeChanges";
import type { FixCheckState } from "@/domain/fixCheck/fixCheckStatus";
import type { ComparisonVerdict } from "@/domain/fixCheck/scanComparison";

export const FIX_CHECK_APPEARANCE: Record<FixCheckState, StatusAppearance> = {
	watching: { tone: "primary", icon: CircleDashed },
	held: { tone: "success", icon: CircleCheck },
	returned: { tone: "danger", icon: RotateCcw },
};

export const CLEAR_OUTCOME_APPEARANCE: Record<ClearOutcome, StatusAppearance> = {
	cleared: { tone: "primary", icon: Eraser },
	permanentCodesRemain: { tone: "info", icon: Hourglass },
	faultReturned: FIX_CHECK_APPEARANCE.returned,
	partlyCleared: { tone: "warning", icon: CircleAlert },
	refused: { tone: "warning", icon: Ban },
	noResponse: { tone: "warning", icon: CircleAlert },
	unknown: { tone: "unknown", icon: CircleQuestionMark },
};

export const CODE_CHANGE_APPEARANCE: Record<CodeChangeKind | ClearChange["kind"], StatusAppearance> = {
	new: { tone: "inverse", icon: CirclePlus },
	found: { tone: "inverse", icon: CircleAlert },
	remaining: { tone: "warning", icon: CircleAlert },
	unchecked: { tone: "unknown", icon: CircleQuestionMark },
	permanentOnly: { tone: "neutral", icon: Hourglass },
	erased: { tone: "neutral", icon: Eraser },
	gone: { tone: "success", icon: CircleCheck },
};

export const COMPARISON_APPEARANCE: Record<ComparisonVerdict | "notScanned", StatusAppearance> = {
	newCodes: { tone: "warning", icon: CirclePlus },
	remaining: CODE_CHANGE_APPEARANCE.remaining,
	partialScan: CODE_CHANGE_APPEARANCE.unchecked,
	permanentOnly: CODE_CHANGE_APPEARANCE.permanentOnly,
	gone: { tone: "primary", icon: CircleCheck },
	noCodes: { tone: "neutral", icon: Equal },
	notScanned: { tone: "neutral", icon: CircleDashed },
};
