import CircleQuestionMark from "lucide-react-native/icons/circle-question-mark";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { ItemRow, RowNote } from "@/components/ui/ItemRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { StepRow } from "@/components/ui/StepRow";
import type { ChecklistItem } from "@/domain/readiness/driveChecklist";

const STEP_STATES = { unchecked: "waiting", met: "passed", unmet: "failed" } as const;

export function DriveChecklist({ items, isChecking }: { items: ChecklistItem[]; isChecking: boolean }): ReactNode {
	return (
		<RowGroup>
			{items.map(({ state, title, detail, result }) =>
				state === "unknown" ? (
					<View key={title} accessible aria-label={[title, result, detail].join(", ")}>
						<ItemRow
							leading={<Icon icon={CircleQuestionMark} color="unknown" size={22} />}
							title={title}
							subtitle={detail}
							trailing={result !== undefined && <RowNote>{result}</RowNote>}
						/>
					</View>
				) : (
					<StepRow
						key={title}
						state={isChecking ? "active" : STEP_STATES[state]}
						title={title}
						subtitle={detail}
						result={result}
					/>
				),
			)}
		</RowGroup>
	);
}
