import { useNavigation } from "@react-navigation/native";
import Route from "lucide-react-native/icons/route";
import type { ReactNode } from "react";
import { FIX_CHECK_APPEARANCE } from "@/components/fixCheck/fixCheckAppearance";
import { Badge } from "@/components/ui/Badge";
import { Icon } from "@/components/ui/Icon";
import { ItemRow } from "@/components/ui/ItemRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { lookUpCodeTitle } from "@/domain/codes/codeText";
import { type CodeProgress, listAwaitedMonitors } from "@/domain/fixCheck/codeProgress";
import { describeCodeProgress } from "@/domain/fixCheck/fixCheckText";
import type { Vehicle } from "@/domain/vehicle/vehicle";
import { t } from "@/i18n";
import { useAppContext, useSettings } from "@/stores/hooks";

/** Each code of a Fix Check, and a link to the drive guide of each monitor that one is waiting for. */
export function WatchedCodeList({ codes, vehicle }: { codes: CodeProgress[]; vehicle: Vehicle }): ReactNode {
	const navigation = useNavigation();
	const { catalog } = useAppContext();
	const settings = useSettings();
	return (
		<Section label={t("fixCheck.section.codes")}>
			<RowGroup>
				{codes.map((progress) => {
					const { code, state } = progress;
					const { label, detail } = describeCodeProgress(progress, settings);
					return (
						<ItemRow
							key={code}
							overline={code}
							title={lookUpCodeTitle(code, catalog, vehicle)}
							subtitle={detail}
							trailing={<Badge {...FIX_CHECK_APPEARANCE[state]} label={label} />}
						/>
					);
				})}
				{listAwaitedMonitors(codes).map((monitor) => (
					<ItemRow
						key={monitor}
						leading={<Icon icon={Route} color="primary" />}
						title={t(`readiness.monitor.${monitor}.name`)}
						subtitle={t("fixCheck.driveGuide")}
						onPress={() => navigation.navigate("DriveGuide", { vehicleId: vehicle.id, monitor })}
					/>
				))}
			</RowGroup>
		</Section>
	);
}
