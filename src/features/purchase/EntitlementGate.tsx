import { type ReactNode, useEffect, useState } from "react";
import { useAppContext } from "@/stores/hooks";
import { PurchaseScreen } from "./PurchaseScreen";

type EntitlementStatus = "checking" | "unlocked" | "locked" | "checkFailed";

/** Shows `children` once the app is unlocked, and the purchase screen until then. */
export function EntitlementGate({ children }: { children: ReactNode }): ReactNode {
	const { entitlement } = useAppContext().services;
	const [status, setStatus] = useState<EntitlementStatus>("checking");

	useEffect(() => {
		entitlement.isUnlocked().then(
			(isUnlocked) => setStatus(isUnlocked ? "unlocked" : "locked"),
			() => setStatus("checkFailed"),
		);
	}, [entitlement]);

	if (status === "checking") return null;
	if (status === "unlocked") return children;
	return (
		<PurchaseScreen
			initialProblem={status === "checkFailed" ? "storeUnreachable" : null}
			onUnlock={() => setStatus("unlocked")}
		/>
	);
}
