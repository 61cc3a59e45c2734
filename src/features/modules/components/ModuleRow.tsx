import type { ReactNode } from "react";
import { getEntryAppearance } from "@/components/modules/moduleAppearance";
import { IconTile } from "@/components/ui/Icon";
import { ItemRow } from "@/components/ui/ItemRow";
import type { ModuleEntry } from "@/domain/modules/moduleEntries";
import { describeOutcome, getEntryTitle } from "@/domain/modules/moduleText";

export function ModuleRow({ entry, onPress }: { entry: ModuleEntry; onPress?(): void }): ReactNode {
	return (
		<ItemRow
			leading={<IconTile {...getEntryAppearance(entry)} />}
			title={getEntryTitle(entry)}
			subtitle={describeOutcome(entry)}
			onPress={onPress}
		/>
	);
}
