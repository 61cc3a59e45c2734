import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleDashed from "lucide-react-native/icons/circle-dashed";
import CircleQuestionMark from "lucide-react-native/icons/circle-question-mark";
import Engine from "lucide-react-native/icons/engine";
import Eraser from "lucide-react-native/icons/eraser";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { StatusAppearance } from "@/components/ui/statusAppearance";
import type { UsedCarVerdict } from "@/domain/usedCar/usedCarCheck";

export const USED_CAR_APPEARANCE: Record<UsedCarVerdict, StatusAppearance> = {
	fault: { tone: "danger", icon: Engine },
	clearedFault: { tone: "warning", icon: Eraser },
	recentClear: { tone: "warning", icon: Eraser },
	earlierFault: { tone: "warning", icon: TriangleAlert },
	incompleteMonitors: { tone: "warning", icon: CircleDashed },
	inconclusive: { tone: "unknown", icon: CircleQuestionMark },
	nothingFound: { tone: "success", icon: CircleCheck },
};
