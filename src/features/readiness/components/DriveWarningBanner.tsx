import type { ReactNode } from "react";
import { URGENCY_APPEARANCE } from "@/components/codes/urgencyAppearance";
import { Banner } from "@/components/ui/Banner";
import { useCurrentDate } from "@/components/ui/useCurrentDate";
import type { Diagnosis } from "@/domain/codes/diagnosis";
import { findDriveWarning } from "@/domain/readiness/driveWarning";
import { t } from "@/i18n";
import { useCurrentFixChecks, useUntestedFixNowCodes } from "@/stores/fixCheck/fixCheckHooks";

interface DriveWarningBannerProps {
	diagnosis: Diagnosis;
	/** A running scan is saved as partial, which would show as "not known" until it ends. */
	isScanning?: boolean;
	onOpenCodes(): void;
}

/** Warns against the driving that its screen recommends. Renders nothing without a reason to. */
export function DriveWarningBanner({ diagnosis, isScanning = false, onOpenCodes }: DriveWarningBannerProps): ReactNode {
	const { vehicleId } = diagnosis.scan;
	const statuses = useCurrentFixChecks(vehicleId, useCurrentDate());
	const warning = findDriveWarning(diagnosis, useUntestedFixNowCodes(vehicleId, statuses));
	if (!warning || (warning.kind === "notKnown" && isScanning)) return null;

	const { kind, message } = warning;
	return (
		<Banner
			{...URGENCY_APPEARANCE[kind]}
			title={t(`readiness.driveWarning.${kind}`)}
			message={message}
			onPress={onOpenCodes}
		/>
	);
}
