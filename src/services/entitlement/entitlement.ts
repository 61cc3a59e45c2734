/** The one-time purchase. Each method rejects when the store cannot be reached. */
export interface Entitlement {
	isUnlocked(): Promise<boolean>;
	purchase(): Promise<"purchased" | "alreadyOwned" | "cancelled">;
	restore(): Promise<"alreadyOwned" | "notOwned">;
}
