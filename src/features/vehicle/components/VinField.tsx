import ScanLine from "lucide-react-native/icons/scan-line";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { ConnectionFailureBanner } from "@/components/adapter/ConnectionFailureBanner";
import { Button } from "@/components/ui/Button";
import { Field } from "@/components/ui/Field";
import { RowGroup } from "@/components/ui/RowGroup";
import { ValueRow } from "@/components/ui/ValueRow";
import { type ConnectionFailure, getConnectionFailure } from "@/domain/adapter/connectionFailure";
import { t } from "@/i18n";
import { AbortError } from "@/lib/abort";
import { useAppContext } from "@/stores/hooks";

type VinReadState = { status: "idle" | "reading" | "notReported" } | { status: "failed"; failure: ConnectionFailure };

interface VinFieldProps {
	vinPattern: string | null;
	onRead(vinPattern: string): void;
}

export function VinField({ vinPattern, onRead }: VinFieldProps): ReactNode {
	const { vehicleAccess } = useAppContext();
	const [state, setState] = useState<VinReadState>({ status: "idle" });
	const controllerRef = useRef<AbortController>(null);

	useEffect(() => () => controllerRef.current?.abort(), []);

	function readVinPattern(): void {
		controllerRef.current = new AbortController();
		setState({ status: "reading" });
		vehicleAccess.connectToCar(null, controllerRef.current.signal).then(
			({ profile }) => {
				if (profile.vinPattern) onRead(profile.vinPattern);
				setState({ status: profile.vinPattern ? "idle" : "notReported" });
			},
			(error: unknown) => {
				setState(
					error instanceof AbortError ? { status: "idle" } : { status: "failed", failure: getConnectionFailure(error) },
				);
			},
		);
	}

	return (
		<Field
			label={t("vehicle.vin.label")}
			hint={t("vehicle.vin.hint")}
			error={state.status === "notReported" ? t("vehicle.vin.notReported") : undefined}
		>
			{vinPattern !== null && (
				<RowGroup>
					<ValueRow label={t("vehicle.vin.pattern")} value={vinPattern} />
				</RowGroup>
			)}
			<Button
				variant="secondary"
				icon={ScanLine}
				label={state.status === "reading" ? t("vehicle.vin.reading") : t("vehicle.vin.read")}
				isLoading={state.status === "reading"}
				onPress={readVinPattern}
			/>
			{state.status === "failed" && <ConnectionFailureBanner failure={state.failure} onRetry={readVinPattern} />}
		</Field>
	);
}
