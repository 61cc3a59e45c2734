import type { LucideIcon } from "lucide-react-native";
import type { Tone } from "@/theme/tokens";

/** The props with which a `Badge`, `Banner` or `IconTile` shows a status. */
export interface StatusAppearance {
	tone: Tone;
	icon: LucideIcon;
}
