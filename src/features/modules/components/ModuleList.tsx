import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { useCurrentDate } from "@/components/ui/useCurrentDate";
import type { FailingModule } from "@/domain/modules/failingModules";
import { buildModuleEntry, groupModuleEntries, type ModuleEntry } from "@/domain/modules/moduleEntries";
import type { ModuleReading } from "@/domain/modules/moduleScan";
import { formatModuleCode } from "@/domain/modules/moduleText";
import { t } from "@/i18n";
import { formatRelativeDateTime } from "@/lib/dateFormat";
import { useIsNarrowLayout } from "@/theme/useIsNarrowLayout";
import { ModuleCodeRow } from "./ModuleCodeRow";
import { type ModuleDetail, ModuleDetailSheet } from "./ModuleDetailSheet";
import { ModuleRow } from "./ModuleRow";

interface ModuleListProps {
	reading: ModuleReading;
	/** Modules that were failing in an earlier scan and that `reading` did not read. */
	earlierFailures: FailingModule[];
}

/** The modules with codes, then those not read, then those without codes. Each row opens its details. */
export function ModuleList({ reading, earlierFailures }: ModuleListProps): ReactNode {
	const currentDate = useCurrentDate();
	const [detail, setDetail] = useState<ModuleDetail | null>(null);
	const groups = groupModuleEntries(reading);
	const openDetail = (entry: ModuleEntry): void => setDetail({ entry, exchanges: reading.exchanges });

	return (
		<>
			{groups.withCodes.map((entry) => (
				<ModuleCodesCard key={entry.key} entry={entry} onOpen={openDetail} />
			))}
			{earlierFailures.map(({ module, scan }) => (
				<Section
					key={module.requestId}
					label={t("modules.section.earlier", { time: formatRelativeDateTime(scan.startedAt, currentDate) })}
				>
					<ModuleCodesCard
						entry={buildModuleEntry(module)}
						onOpen={(entry) => setDetail({ entry, exchanges: scan.reading.exchanges })}
					/>
				</Section>
			))}
			{(["notRead", "noCodes"] as const)
				.filter((group) => groups[group].length > 0)
				.map((group) => (
					<Section key={group} label={t(`modules.section.${group}`)}>
						<RowGroup>
							{groups[group].map((entry) => (
								<ModuleRow key={entry.key} entry={entry} onPress={() => openDetail(entry)} />
							))}
						</RowGroup>
					</Section>
				))}
			{detail && <ModuleDetailSheet {...detail} onClose={() => setDetail(null)} />}
		</>
	);
}

function ModuleCodesCard({ entry, onOpen }: { entry: ModuleEntry; onOpen(entry: ModuleEntry): void }): ReactNode {
	const isNarrow = useIsNarrowLayout();
	return (
		<RowGroup>
			<ModuleRow entry={entry} onPress={() => onOpen(entry)} />
			{entry.codes.map((code) => (
				<View key={formatModuleCode(code)} style={!isNarrow && styles.indented}>
					<ModuleCodeRow code={code} />
				</View>
			))}
		</RowGroup>
	);
}

const styles = StyleSheet.create({
	/** Lines the codes up with the title of their module. */
	indented: { paddingLeft: 50 },
});
