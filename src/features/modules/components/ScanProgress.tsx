import type { ReactNode } from "react";
import Animated from "react-native-reanimated";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { StepRow } from "@/components/ui/StepRow";
import { buildModuleEntry } from "@/domain/modules/moduleEntries";
import type { ModuleResult } from "@/domain/modules/moduleScan";
import { t } from "@/i18n";
import type { AddressProgress } from "@/obd/modules/moduleScanner";
import { FADE_ENTRANCE } from "@/theme/motion";
import { ModuleRow } from "./ModuleRow";

interface ScanProgressProps {
	/** Null until the car is known to be stopped. */
	progress: AddressProgress | null;
	modules: ModuleResult[];
}

/** The scan's two steps, and the modules found so far. */
export function ScanProgress({ progress, modules }: ScanProgressProps): ReactNode {
	return (
		<>
			<RowGroup>
				<StepRow title={t("modules.progress.stoppedStep")} state={progress ? "done" : "active"} />
				<StepRow
					title={t("modules.progress.readStep")}
					subtitle={progress?.isSearching ? t("modules.progress.searchHint") : undefined}
					state={progress ? "active" : "waiting"}
				/>
			</RowGroup>
			{modules.length > 0 && (
				<Section label={t("modules.progress.foundCount", { count: modules.length })}>
					<RowGroup>
						{modules.map((module) => (
							<Animated.View key={module.requestId} entering={FADE_ENTRANCE}>
								<ModuleRow entry={buildModuleEntry(module)} />
							</Animated.View>
						))}
					</RowGroup>
				</Section>
			)}
		</>
	);
}
