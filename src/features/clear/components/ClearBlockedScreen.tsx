import { StackActions, useNavigation } from "@react-navigation/native";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import type { ReactNode } from "react";
import { AdapterStatus } from "@/components/adapter/AdapterStatus";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconTile } from "@/components/ui/Icon";
import { Screen } from "@/components/ui/Screen";
import { VehicleIllustration } from "@/components/vehicle/VehicleIllustration";
import type { ClearBlocker } from "@/domain/clear/clearConditions";
import { getVehicleName } from "@/domain/vehicle/vehicle";
import { t } from "@/i18n";
import { useVehicle } from "@/stores/hooks";

interface ClearBlockedScreenProps {
	blocker: ClearBlocker;
	scannedVehicleId: string;
	onRetry(): void;
}

/** Explains why no clear request was sent. */
export function ClearBlockedScreen({ blocker, scannedVehicleId, onRetry }: ClearBlockedScreenProps): ReactNode {
	const navigation = useNavigation();
	const vehicle = useVehicle(scannedVehicleId);
	if (!vehicle) return null;

	const canRetry = blocker !== "otherVehicle" && blocker !== "nothingToClear";
	const openScan = (): void => navigation.dispatch(StackActions.popTo("CodeResults", { vehicleId: scannedVehicleId }));
	return (
		<Screen
			title={t("clear.blocked.title")}
			headerCenter={<AdapterStatus />}
			footer={
				canRetry ? (
					<Button label={t("common.tryAgain")} onPress={onRetry} />
				) : (
					<Button label={t("clear.blocked.viewScan")} onPress={openScan} />
				)
			}
		>
			<EmptyState
				illustration={
					canRetry ? (
						<IconTile icon={ShieldAlert} tone="warning" size="large" />
					) : (
						<VehicleIllustration paintColor={vehicle.paintColor} maxWidth={260} />
					)
				}
				title={t(`clear.blocked.${blocker}.title`)}
				message={t(`clear.blocked.${blocker}.message`, { name: getVehicleName(vehicle) })}
			/>
		</Screen>
	);
}
