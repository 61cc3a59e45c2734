import Bluetooth from "lucide-react-native/icons/bluetooth";
import Check from "lucide-react-native/icons/check";
import Wifi from "lucide-react-native/icons/wifi";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { formatBatteryVoltage } from "@/components/adapter/AdapterStatus";
import { Badge } from "@/components/ui/Badge";
import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Flex";
import { IconTile } from "@/components/ui/Icon";
import { ItemRow } from "@/components/ui/ItemRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { ValueRow } from "@/components/ui/ValueRow";
import type { Adapter } from "@/domain/adapter/adapter";
import { t } from "@/i18n";
import type { Connection, VehicleLink } from "@/stores/connection/connectionStore";
import { useAppContext, useConnection } from "@/stores/hooks";

function describeVehicleLink(link: VehicleLink): string {
	return link.status === "connected"
		? t(`adapter.protocolName.protocol${link.protocol}`)
		: t(`adapter.vehicleLink.${link.status}`);
}

export function AdapterCard({ adapter }: { adapter: Adapter }): ReactNode {
	const { connectionStore } = useAppContext();
	const connection = useConnection();
	const isConnected = connection.status === "connected";
	const isInactive = connection.status === "disconnected" || connection.status === "failed";
	const isBusy = connection.status === "connecting" || (isConnected && connection.vehicleLink.status === "searching");

	return (
		<RowGroup isRaised>
			<ItemRow
				leading={
					<IconTile
						icon={adapter.address.transport === "ble" ? Bluetooth : Wifi}
						tone={isConnected ? "primary" : "neutral"}
					/>
				}
				title={adapter.name}
				subtitle={isConnected ? t("adapter.reconnects") : t(`connection.transport.${adapter.address.transport}`)}
				trailing={<ConnectionBadge status={connection.status} />}
			/>
			{isConnected && <ValueRow label={t("adapter.version")} value={connection.client.version} />}
			{isConnected && (
				<ValueRow label={t("adapter.protocolLabel")} value={describeVehicleLink(connection.vehicleLink)} />
			)}
			{isConnected && (
				<ValueRow
					label={t("adapter.battery")}
					value={formatBatteryVoltage(connection.batteryVoltage) ?? t("adapter.notReported")}
				/>
			)}
			<Row wrap gap={0} justify="space-evenly" style={styles.actions}>
				<Button
					variant="text"
					label={isConnected ? t("adapter.checkCar") : t("adapter.connect")}
					isDisabled={isBusy}
					onPress={() => connectionStore.testConnection(adapter)}
				/>
				{isInactive ? (
					<Button variant="text" label={t("adapter.forget")} onPress={connectionStore.forgetAdapter} />
				) : (
					<Button variant="text" label={t("adapter.disconnect")} onPress={connectionStore.disconnectAdapter} />
				)}
			</Row>
		</RowGroup>
	);
}

function ConnectionBadge({ status }: { status: Connection["status"] }): ReactNode {
	if (status === "connected") return <Badge tone="success" icon={Check} label={t("connection.connected")} />;
	if (status === "connecting") return <Badge tone="primary" label={t("connection.connecting")} />;
	return <Badge tone="neutral" label={t("connection.notConnected")} />;
}

const styles = StyleSheet.create({
	actions: { paddingVertical: 4 },
});
