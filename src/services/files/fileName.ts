/** 80 UTF-16 code units are at most 240 UTF-8 bytes, within the 255-byte limit of both platforms. */
const MAX_BASE_NAME_LENGTH = 80;
const FALLBACK_BASE_NAME = "Telltale";

/** Joins the letters and digits of `baseName` with hyphens, so the result is never a path, option or formula. */
export function createSafeFileName(baseName: string, extension: string): string {
	const words = baseName
		.normalize("NFC")
		.slice(0, MAX_BASE_NAME_LENGTH)
		.match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu);
	return `${words?.join("-") ?? FALLBACK_BASE_NAME}.${extension}`;
}
