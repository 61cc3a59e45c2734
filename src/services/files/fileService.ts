export interface TextFile {
	/** The file name without its extension. It may contain any user text: the service makes it safe. */
	baseName: string;
	extension: "txt" | "csv" | "json";
	/** The content, in parts so that a large file is never one string. */
	chunks: Iterable<string>;
}

export interface PdfDocument {
	baseName: string;
	html: string;
}

export interface PickedFile {
	byteCount: number;
	readText(): Promise<string>;
}

/** The share sheet, clipboard and document picker. The share methods reject when sharing is unavailable or fails. */
export interface FileService {
	shareTextFile(file: TextFile): Promise<void>;
	sharePdf(document: PdfDocument): Promise<void>;
	copyText(text: string): Promise<void>;
	/** Resolves with null when the user cancels. */
	pickFile(): Promise<PickedFile | null>;
	/** Deletes the files that were written for sharing or copied by the picker. */
	deleteTemporaryFiles(): void;
}
