import CircleAlert from "lucide-react-native/icons/circle-alert";
import Engine from "lucide-react-native/icons/engine";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Wrench from "lucide-react-native/icons/wrench";
import { type ReactNode, useState } from "react";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconTile } from "@/components/ui/Icon";
import { ItemRow } from "@/components/ui/ItemRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { StandaloneScreen } from "@/components/ui/StandaloneScreen";
import { VehicleIllustration } from "@/components/vehicle/VehicleIllustration";
import { t } from "@/i18n";
import { useAppContext } from "@/stores/hooks";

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
			<EmptyState
				illustration={<VehicleIllustration paintColor="blue" />}
				title={t("purchase.title")}
				message={t("purchase.message")}
			>
				<RowGroup>
					<ItemRow leading={<IconTile icon={Engine} tone="primary" />} title={t("purchase.benefits.codes")} />
					<ItemRow leading={<IconTile icon={Wrench} tone="primary" />} title={t("purchase.benefits.fixCheck")} />
					<ItemRow leading={<IconTile icon={ShieldCheck} tone="primary" />} title={t("purchase.benefits.offline")} />
				</RowGroup>
			</EmptyState>
		</StandaloneScreen>
	);
}
