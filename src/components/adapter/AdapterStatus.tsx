import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StatusPill } from "@/components/ui/StatusPill";
import { formatNumber, getUnitSymbol } from "@/domain/units/quantity";
import { t } from "@/i18n";
import { useConnection } from "@/stores/hooks";

export function formatBatteryVoltage(voltage: number | null): string | undefined {
	return voltage === null ? undefined : `${formatNumber(voltage, 1)} ${getUnitSymbol("volts")}`;
}

/** The adapter's state for a screen's header. */
export function AdapterStatus({ onPress }: { onPress?(): void }): ReactNode {
	const connection = useConnection();

	if (connection.status === "connecting") {
		return <StatusPill dotColor="warning" label={t("connection.connecting")} onPress={onPress} />;
	}
	if (connection.status !== "connected") {
		const label = onPress ? t("connection.connectAdapter") : t("connection.notConnected");
		return <StatusPill dotColor="textTertiary" label={label} onPress={onPress} />;
	}
	const { adapter, batteryVoltage } = connection;
	return (
		<StatusPill
			dotColor="success"
			label={adapter.name}
			value={formatBatteryVoltage(batteryVoltage)}
			onPress={onPress}
		/>
	);
}

/** `AdapterStatus` that opens the Adapter tab, for screens that can be left at any time. */
export function AdapterStatusButton(): ReactNode {
	const navigation = useNavigation();
	return <AdapterStatus onPress={() => navigation.navigate("Tabs", { screen: "Adapter" }, { pop: true })} />;
}
