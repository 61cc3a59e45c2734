import type { LucideIcon } from "lucide-react-native";
import CarFront from "lucide-react-native/icons/car-front";
import Cog from "lucide-react-native/icons/cog";
import Cpu from "lucide-react-native/icons/cpu";
import Disc3 from "lucide-react-native/icons/disc-3";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import Shield from "lucide-react-native/icons/shield";
import Snowflake from "lucide-react-native/icons/snowflake";
import Zap from "lucide-react-native/icons/zap";
import type { ModuleEntry } from "@/domain/modules/moduleEntries";
import type { ModuleCode, ModuleOutcome, ModuleSystem } from "@/domain/modules/moduleScan";
import type { Tone } from "@/theme/tokens";

/** Module codes have no urgency, so they never take an urgency's colour. */
type ModuleTone = Exclude<Tone, "danger" | "warning" | "info">;

export const MODULE_ICON = Cpu;

export const TONE_BY_CODE_STATUS: Record<ModuleCode["status"], ModuleTone> = {
	failingNow: "inverse",
	storedOnly: "neutral",
	unknown: "unknown",
};

const TONE_BY_OUTCOME: Record<ModuleOutcome, ModuleTone> = {
	read: "success",
	noReply: "neutral",
	refused: "neutral",
	notReachable: "neutral",
	notChecked: "neutral",
	incomplete: "unknown",
	adapterUnsupported: "unknown",
};

const ICON_BY_SYSTEM: Record<ModuleSystem, LucideIcon> = {
	abs: Disc3,
	srs: Shield,
	steering: LifeBuoy,
	transmission: Cog,
	climate: Snowflake,
	hybrid: Zap,
	body: CarFront,
};

export function getEntryAppearance({ system, outcome, codes }: Pick<ModuleEntry, "system" | "outcome" | "codes">): {
	tone: ModuleTone;
	icon: LucideIcon;
} {
	return {
		tone: codes.length > 0 ? "primary" : TONE_BY_OUTCOME[outcome],
		icon: system ? ICON_BY_SYSTEM[system] : MODULE_ICON,
	};
}
