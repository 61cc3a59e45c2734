import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleDashed from "lucide-react-native/icons/circle-dashed";
import CircleMinus from "lucide-react-native/icons/circle-minus";
import CircleQuestionMark from "lucide-react-native/icons/circle-question-mark";
import CircleX from "lucide-react-native/icons/circle-x";
import type { StatusAppearance } from "@/components/ui/statusAppearance";
import type { ReadinessVerdict } from "@/domain/readiness/readiness";

export const READINESS_APPEARANCE: Record<ReadinessVerdict["kind"], StatusAppearance> = {
	pass: { tone: "success", icon: CircleCheck },
	likelyPass: { tone: "info", icon: CircleCheck },
	notReady: { tone: "warning", icon: CircleDashed },
	fail: { tone: "danger", icon: CircleX },
	unknown: { tone: "unknown", icon: CircleQuestionMark },
	notApplicable: { tone: "neutral", icon: CircleMinus },
};
