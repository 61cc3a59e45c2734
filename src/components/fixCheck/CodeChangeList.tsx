import type { ReactNode } from "react";
import { Badge } from "@/components/ui/Badge";
import { ItemRow } from "@/components/ui/ItemRow";
import { RowGroup } from "@/components/ui/RowGroup";
import type { ClearChange } from "@/domain/clear/clearOutcome";
import type { CodeChange } from "@/domain/codes/codeChanges";
import { lookUpCodeTitle } from "@/domain/codes/codeText";
import type { Vehicle } from "@/domain/vehicle/vehicle";
import { t } from "@/i18n";
import { useAppContext } from "@/stores/hooks";
import { CODE_CHANGE_APPEARANCE } from "./fixCheckAppearance";

interface CodeChangeListProps {
	changes: CodeChange[] | ClearChange[];
	vehicle: Vehicle;
}

export function CodeChangeList({ changes, vehicle }: CodeChangeListProps): ReactNode {
	const { catalog } = useAppContext();
	return (
		<RowGroup>
			{changes.map(({ code, kind }) => (
				<ItemRow
					key={code}
					overline={code}
					title={lookUpCodeTitle(code, catalog, vehicle)}
					trailing={<Badge {...CODE_CHANGE_APPEARANCE[kind]} label={t(`fixCheck.change.${kind}`)} />}
				/>
			))}
		</RowGroup>
	);
}
