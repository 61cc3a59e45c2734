import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleDashed from "lucide-react-native/icons/circle-dashed";
import CircleMinus from "lucide-react-native/icons/circle-minus";
import CircleQuestionMark from "lucide-react-native/icons/circle-question-mark";
import CircleX from "lucide-react-native/icons/circle-x";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { StatusAppearance } from "@/components/ui/statusAppearance";
import type { SelfTestVerdict } from "@/domain/selfTests/evaluation";
import type { TestOutcome } from "@/domain/selfTests/ratedTest";

export const SELF_TEST_APPEARANCE: Record<SelfTestVerdict["kind"] | TestOutcome, StatusAppearance> = {
	failed: { tone: "danger", icon: CircleX },
	nearLimit: { tone: "warning", icon: TriangleAlert },
	passed: { tone: "success", icon: CircleCheck },
	partlyPassed: { tone: "info", icon: Info },
	partial: { tone: "unknown", icon: CircleQuestionMark },
	unrated: { tone: "unknown", icon: CircleQuestionMark },
	unratedMisfires: { tone: "unknown", icon: CircleQuestionMark },
	noResult: { tone: "unknown", icon: CircleDashed },
	notRun: { tone: "unknown", icon: CircleDashed },
	unsupported: { tone: "neutral", icon: CircleMinus },
	unsupportedProtocol: { tone: "neutral", icon: CircleMinus },
};
