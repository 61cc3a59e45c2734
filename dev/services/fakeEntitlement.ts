import type { Entitlement } from "@/services/entitlement/entitlement";

export interface EntitlementControls {
	/** While the store is unreachable, `purchase` and `restore` reject. */
	setStoreReachable(isReachable: boolean): void;
	/** Locks the app from its next launch until `purchase` succeeds. */
	revokePurchase(): void;
}

/** Always unlocked, or with `isLocked`, locked until `purchase` succeeds. */
export function createFakeEntitlement(isLocked: boolean): { entitlement: Entitlement; controls: EntitlementControls } {
	let isOwned = !isLocked;
	let isStoreReachable = true;

	function assertStoreReachable(): void {
		if (!isStoreReachable) throw new Error("The app store is unreachable");
	}

	return {
		entitlement: {
			isUnlocked: async () => isOwned,
			purchase: async () => {
				assertStoreReachable();
				if (isOwned) return "alreadyOwned";
				isOwned = true;
				return "purchased";
			},
			restore: async () => {
				assertStoreReachable();
				return isOwned ? "alreadyOwned" : "notOwned";
			},
		},
		controls: {
			setStoreReachable: (isReachable) => {
				isStoreReachable = isReachable;
			},
			revokePurchase: () => {
				isOwned = false;
			},
		},
	};
}
