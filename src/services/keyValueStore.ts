/** The part of MMKV that the repositories use. */
export interface KeyValueStore {
	getString(key: string): string | undefined;
	/** Throws when the value cannot be written. */
	set(key: string, value: string): void;
	remove(key: string): void;
	getAllKeys(): string[];
	clearAll(): void;
}
