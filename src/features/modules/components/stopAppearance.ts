import Cable from "lucide-react-native/icons/cable";
import CircleParking from "lucide-react-native/icons/circle-parking";
import Gauge from "lucide-react-native/icons/gauge";
import Timer from "lucide-react-native/icons/timer";
import Unplug from "lucide-react-native/icons/unplug";
import type { StatusAppearance } from "@/components/ui/statusAppearance";
import type { StopReason } from "@/domain/modules/moduleScan";

export const STOP_APPEARANCE: Record<StopReason, StatusAppearance> = {
	vehicleMoving: { tone: "primary", icon: CircleParking },
	speedUnknown: { tone: "unknown", icon: Gauge },
	timeLimit: { tone: "neutral", icon: Timer },
	adapterUnsupported: { tone: "unknown", icon: Unplug },
	notCan: { tone: "unknown", icon: Cable },
};
