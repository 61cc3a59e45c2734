import { createEmitter } from "@/lib/emitter";
import { createSafeFileName } from "@/services/files/fileName";
import type { FileService } from "@/services/files/fileService";

export interface SharedFile {
	name: string;
	/** For a PDF, the HTML that would be printed. */
	content: string;
}

export interface FileControls {
	setSharingAvailable(isAvailable: boolean): void;
	getSharedFiles(): SharedFile[];
	/** Returns a function that removes `listener`. */
	onFileShared(listener: (file: SharedFile) => void): () => void;
	getClipboardText(): string;
	/** Null cancels the picker. Until this is called, the picker returns the last shared JSON file. */
	setFileToPick(text: string | null): void;
	getTemporaryFileNames(): string[];
}

export function createFakeFileService(): { files: FileService; controls: FileControls } {
	const sharedFiles: SharedFile[] = [];
	const temporaryFileNames = new Set<string>();
	const fileShared = createEmitter<SharedFile>();
	let isSharingAvailable = true;
	let clipboardText = "";
	let textToPick: string | null | undefined;

	function shareFile(file: SharedFile): void {
		temporaryFileNames.add(file.name);
		if (!isSharingAvailable) throw new Error(`No share target for file "${file.name}"`);
		sharedFiles.push(file);
		fileShared.emit(file);
	}

	function getTextToPick(): string | null {
		if (textToPick !== undefined) return textToPick;
		return sharedFiles.findLast((file) => file.name.endsWith(".json"))?.content ?? null;
	}

	return {
		files: {
			shareTextFile: async ({ baseName, extension, chunks }) =>
				shareFile({ name: createSafeFileName(baseName, extension), content: [...chunks].join("") }),
			sharePdf: async ({ baseName, html }) => shareFile({ name: createSafeFileName(baseName, "pdf"), content: html }),
			copyText: async (text) => {
				clipboardText = text;
			},
			pickFile: async () => {
				const text = getTextToPick();
				if (text === null) return null;
				temporaryFileNames.add("picked-file.json");
				return { byteCount: new TextEncoder().encode(text).length, readText: async () => text };
			},
			deleteTemporaryFiles: () => temporaryFileNames.clear(),
		},
		controls: {
			setSharingAvailable: (isAvailable) => {
				isSharingAvailable = isAvailable;
			},
			getSharedFiles: () => [...sharedFiles],
			onFileShared: fileShared.subscribe,
			getClipboardText: () => clipboardText,
			setFileToPick: (text) => {
				textToPick = text;
			},
			getTemporaryFileNames: () => [...temporaryFileNames],
		},
	};
}
