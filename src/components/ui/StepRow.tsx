import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleDashed from "lucide-react-native/icons/circle-dashed";
import type { ReactNode } from "react";
import { View } from "react-native";
import { t } from "@/i18n";
import { Icon } from "./Icon";
import { ItemRow, RowNote } from "./ItemRow";
import { Spinner } from "./Spinner";

/** "done" says only that the step ran; "passed" also says that its result is good. */
export type StepState = "waiting" | "active" | "done" | "passed" | "failed";

const STEP_INDICATORS: Record<StepState, ReactNode> = {
	waiting: <Icon icon={CircleDashed} color="textTertiary" size={22} />,
	active: <Spinner />,
	done: <Icon icon={CircleCheck} color="primary" size={22} />,
	passed: <Icon icon={CircleCheck} color="success" size={22} />,
	failed: <Icon icon={CircleAlert} color="warning" size={22} />,
};

interface StepRowProps {
	title: string;
	state: StepState;
	subtitle?: string;
	result?: string;
}

/** One line of a checklist. */
export function StepRow({ title, state, subtitle, result }: StepRowProps): ReactNode {
	const label = [title, result ?? t(`common.stepState.${state}`), subtitle].filter(Boolean).join(", ");
	return (
		<View accessible aria-label={label}>
			<ItemRow
				title={title}
				subtitle={subtitle}
				leading={STEP_INDICATORS[state]}
				trailing={result !== undefined && <RowNote>{result}</RowNote>}
			/>
		</View>
	);
}
