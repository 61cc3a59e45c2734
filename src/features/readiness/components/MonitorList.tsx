import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleDashed from "lucide-react-native/icons/circle-dashed";
import CircleMinus from "lucide-react-native/icons/circle-minus";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { ItemRow, RowNote } from "@/components/ui/ItemRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Footnote } from "@/components/ui/Section";
import type { MonitorName, MonitorState } from "@/domain/readiness/monitorStatus";
import type { MonitorText } from "@/domain/readiness/readinessText";
import { t } from "@/i18n";

const STATE_INDICATORS: Record<MonitorState, ReactNode> = {
	incomplete: <Icon icon={CircleDashed} color="warning" size={22} />,
	complete: <Icon icon={CircleCheck} color="success" size={22} />,
	unsupported: <Icon icon={CircleMinus} color="textTertiary" size={22} />,
};

interface MonitorListProps {
	monitors: MonitorText[];
	onOpenGuide(monitor: MonitorName): void;
}

/** The incomplete monitors, which open their drive guide, and then the others. */
export function MonitorList({ monitors, onOpenGuide }: MonitorListProps): ReactNode {
	const incompleteMonitors = monitors.filter(({ state }) => state === "incomplete");
	const otherMonitors = monitors.filter(({ state }) => state !== "incomplete");
	return (
		<>
			{incompleteMonitors.length > 0 && (
				<RowGroup>
					{incompleteMonitors.map(({ monitor, state, name, status }) => (
						<ItemRow
							key={monitor}
							leading={STATE_INDICATORS[state]}
							title={name}
							subtitle={status}
							onPress={() => onOpenGuide(monitor)}
						/>
					))}
				</RowGroup>
			)}
			{otherMonitors.length > 0 && (
				<RowGroup>
					{otherMonitors.map(({ monitor, state, name, status }) => (
						<View key={monitor} accessible aria-label={`${name}, ${status}`}>
							<ItemRow leading={STATE_INDICATORS[state]} title={name} trailing={<RowNote>{status}</RowNote>} />
						</View>
					))}
				</RowGroup>
			)}
			{otherMonitors.length > 0 && <Footnote>{t("readiness.stateNote")}</Footnote>}
		</>
	);
}
