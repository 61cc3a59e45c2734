import CircleCheck from "lucide-react-native/icons/circle-check";
import ScanLine from "lucide-react-native/icons/scan-line";
import SquareParking from "lucide-react-native/icons/square-parking";
import { type ReactNode, useEffect, useState } from "react";
import { useStore } from "zustand";
import { AdapterStatus } from "@/components/adapter/AdapterStatus";
import { ConnectionFailedScreen } from "@/components/scan/ConnectionFailedScreen";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { Footnote, Section } from "@/components/ui/Section";
import { useCurrentDate } from "@/components/ui/useCurrentDate";
import { useScreenAwake } from "@/components/ui/useScreenAwake";
import { buildDriveChecklist } from "@/domain/readiness/driveChecklist";
import { describeDriveSteps } from "@/domain/readiness/driveGuideText";
import { t } from "@/i18n";
import { formatRelativeDateTime } from "@/lib/dateFormat";
import type { StackScreenProps } from "@/navigation/routes";
import { useAppContext, useSettings, useVehicle } from "@/stores/hooks";
import { useDiagnosis } from "@/stores/results/useDiagnosis";
import { useReadiness } from "@/stores/results/useReadiness";
import { createDriveCheckStore } from "@/stores/scans/driveCheckStore";
import { DriveChecklist } from "./components/DriveChecklist";
import { DriveSteps } from "./components/DriveSteps";
import { DriveWarningBanner } from "./components/DriveWarningBanner";

export function DriveGuideScreen({ navigation, route }: StackScreenProps<"DriveGuide">): ReactNode {
	const { vehicleId, monitor } = route.params;
	const context = useAppContext();
	const vehicle = useVehicle(vehicleId);
	const diagnosis = useDiagnosis(vehicle);
	const readiness = useReadiness(vehicle);
	const settings = useSettings();
	const currentDate = useCurrentDate();
	const [store] = useState(() => createDriveCheckStore(context));
	const checkState = useStore(store);
	useEffect(() => () => store.cancelCheck(), [store]);
	if (!vehicle) return null;

	const check = checkState.phase === "checked" ? checkState.check : null;
	const isChecking = checkState.phase === "checking";

	async function checkVehicle(): Promise<void> {
		const finalState = await store.startCheck(vehicleId);
		const checkedVehicleId = finalState.phase === "checked" ? finalState.check.scan.vehicleId : vehicleId;
		// The user named another vehicle, which may not have this monitor.
		if (checkedVehicleId !== vehicleId) navigation.popTo("Readiness", { vehicleId: checkedVehicleId });
	}

	if (checkState.phase === "failed") {
		return <ConnectionFailedScreen failure={checkState.failure} onRetry={checkVehicle} />;
	}

	return (
		<Screen
			// Each result remounts the scroll view at the top, where a warning not to drive would appear.
			key={check?.scan.id}
			overline={t("readiness.guide.overline")}
			title={t(`readiness.monitor.${monitor}.name`)}
			subtitle={t(`readiness.monitor.${monitor}.purpose`)}
			headerCenter={<AdapterStatus />}
			footer={
				isChecking ? (
					<Button variant="secondary" label={t("common.cancel")} onPress={store.cancelCheck} />
				) : (
					<Button
						icon={ScanLine}
						label={check ? t("codes.scanAgain") : t("dashboard.scanNow")}
						onPress={checkVehicle}
					/>
				)
			}
		>
			{isChecking && <WakeLock />}
			{diagnosis && (
				<DriveWarningBanner
					diagnosis={diagnosis}
					isScanning={isChecking}
					onOpenCodes={() => navigation.navigate("CodeResults", { vehicleId })}
				/>
			)}
			{readiness?.monitors?.complete.includes(monitor) && (
				<Banner
					tone="success"
					icon={CircleCheck}
					title={t("readiness.guide.complete.title")}
					message={t("readiness.guide.complete.message")}
				/>
			)}
			<Banner
				tone="primary"
				icon={SquareParking}
				title={t("readiness.guide.safety.title")}
				message={t("readiness.guide.safety.message")}
			/>
			<Section label={t("readiness.guide.conditions")}>
				<DriveChecklist items={buildDriveChecklist(monitor, check, settings)} isChecking={isChecking} />
				<Footnote>
					{check
						? t("readiness.guide.scannedAt", { time: formatRelativeDateTime(check.scan.startedAt, currentDate) })
						: t("readiness.guide.scanHint")}
				</Footnote>
			</Section>
			<Section label={t("readiness.guide.steps")}>
				<DriveSteps steps={describeDriveSteps(monitor, settings)} />
				<Footnote>{t("readiness.guide.generalAdvice")}</Footnote>
				{vehicle.fuel === "hybrid" && <Footnote>{t("readiness.guide.hybridAdvice")}</Footnote>}
			</Section>
		</Screen>
	);
}

/** Keeps the display on during a scan only, because the guide itself may stay open for a whole drive. */
function WakeLock(): ReactNode {
	useScreenAwake();
	return null;
}
