import type { Entitlement } from "./entitlement";

/**
 * Telltale is a paid store listing: the App Store or Google Play takes the one-time payment before the download.
 * Every installed copy is therefore owned, and the app needs no billing library and no network request.
 */
export function createPaidAppEntitlement(): Entitlement {
	return {
		isUnlocked: async () => true,
		purchase: async () => "alreadyOwned",
		restore: async () => "alreadyOwned",
	};
}
