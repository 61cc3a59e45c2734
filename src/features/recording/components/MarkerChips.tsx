import type { ReactNode } from "react";
import { Chip, ChipScroller } from "@/components/ui/Chip";
import { formatElapsedTime } from "@/domain/recording/recordingText";
import { t } from "@/i18n";
import { joinSummary } from "@/lib/text";

interface MarkerChipsProps {
	markerTimesMs: number[];
	cursorMs: number;
	onSelect(timeMs: number): void;
}

export function MarkerChips({ markerTimesMs, cursorMs, onSelect }: MarkerChipsProps): ReactNode {
	if (markerTimesMs.length === 0) return null;
	return (
		<ChipScroller>
			{markerTimesMs.map((timeMs, index) => {
				const label = joinSummary([t("recordings.marker", { number: index + 1 }), formatElapsedTime(timeMs)]);
				return <Chip key={label} label={label} isSelected={timeMs === cursorMs} onPress={() => onSelect(timeMs)} />;
			})}
		</ChipScroller>
	);
}
