import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleQuestionMark from "lucide-react-native/icons/circle-question-mark";
import Eye from "lucide-react-native/icons/eye";
import Hourglass from "lucide-react-native/icons/hourglass";
import OctagonAlert from "lucide-react-native/icons/octagon-alert";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { StatusAppearance } from "@/components/ui/statusAppearance";
import type { Headline } from "@/domain/codes/diagnosis";
import type { Urgency } from "@/domain/codes/urgency";

export const URGENCY_APPEARANCE: Record<Urgency | Headline["kind"] | "awaitingRetest", StatusAppearance> = {
	fixNow: { tone: "danger", icon: OctagonAlert },
	fixSoon: { tone: "warning", icon: TriangleAlert },
	monitor: { tone: "info", icon: Eye },
	unrated: { tone: "unknown", icon: CircleQuestionMark },
	notKnown: { tone: "unknown", icon: CircleQuestionMark },
	noCodesYet: { tone: "neutral", icon: Hourglass },
	noCodes: { tone: "success", icon: CircleCheck },
	awaitingRetest: { tone: "neutral", icon: Hourglass },
};
