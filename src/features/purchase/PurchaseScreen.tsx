import CircleAlert from "lucide-react-native/icons/circle-alert";
import Engine from "lucide-react-native/icons/engine";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Wrench from "lucide-react-native/icons/wrench";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { UrgencyBadge } from "@/components/codes/UrgencyBadge";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Column, Row } from "@/components/ui/Flex";
import { IconTile } from "@/components/ui/Icon";
import { StandaloneScreen } from "@/components/ui/StandaloneScreen";
import { Text } from "@/components/ui/Text";
import { VehicleIllustration } from "@/components/vehicle/VehicleIllustration";
import { t } from "@/i18n";
import { useAppContext } from "@/stores/hooks";

const BENEFITS = [
	{ name: "codes", icon: Engine },
	{ name: "fixCheck", icon: Wrench },
	{ name: "offline", icon: ShieldCheck },
] as const;

type PurchaseProblem = "storeUnreachable" | "notOwned";
type StoreAction = "purchase" | "restore";

interface PurchaseScreenProps {
	initialProblem: PurchaseProblem | null;
	onUnlock(): void;
}

export function PurchaseScreen({ initialProblem, onUnlock }: PurchaseScreenProps): ReactNode {
	const { entitlement } = useAppContext().services;
	const [problem, setProblem] = useState(initialProblem);
	const [pendingAction, setPendingAction] = useState<StoreAction | null>(null);

	async function runStoreAction(action: StoreAction): Promise<void> {
		setProblem(null);
		setPendingAction(action);
		const outcome = await entitlement[action]().catch(() => "storeUnreachable" as const);
		setPendingAction(null);
		if (outcome === "purchased" || outcome === "alreadyOwned") onUnlock();
		else if (outcome !== "cancelled") setProblem(outcome);
	}

	return (
		<StandaloneScreen
			footer={
				<>
					{problem && (
						<Banner
							tone="warning"
							icon={CircleAlert}
							title={t(`purchase.problem.${problem}.title`)}
							message={t(`purchase.problem.${problem}.message`)}
						/>
					)}
					<Button
						label={t("purchase.buy")}
						isDisabled={pendingAction !== null}
						isLoading={pendingAction === "purchase"}
						onPress={() => runStoreAction("purchase")}
					/>
					<Button
						variant="text"
						label={t("purchase.restore")}
						isDisabled={pendingAction !== null}
						isLoading={pendingAction === "restore"}
						onPress={() => runStoreAction("restore")}
					/>
				</>
			}
		>
			<EmptyState illustration={<RatedVehicle />} title={t("purchase.title")} message={t("purchase.message")}>
				<Column style={styles.benefits}>
					{BENEFITS.map(({ name, icon }) => (
						<Row key={name}>
							<IconTile icon={icon} tone="primary" />
							<Text>{t(`purchase.benefits.${name}`)}</Text>
						</Row>
					))}
				</Column>
			</EmptyState>
		</StandaloneScreen>
	);
}

function RatedVehicle(): ReactNode {
	return (
		<Column aria-hidden gap={6} style={styles.illustration}>
			<VehicleIllustration paintColor="blue" />
			<Row wrap gap={6} justify="center">
				<UrgencyBadge urgency="fixNow" />
				<UrgencyBadge urgency="fixSoon" />
				<UrgencyBadge urgency="monitor" />
			</Row>
		</Column>
	);
}

const styles = StyleSheet.create({
	illustration: { alignSelf: "stretch" },
	benefits: { alignSelf: "center", maxWidth: "100%", paddingHorizontal: 12 },
});
