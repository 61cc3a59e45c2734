import { setStringAsync } from "expo-clipboard";
import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { createSafeFileName } from "./fileName";
import type { FileService, PdfDocument, PickedFile, TextFile } from "./fileService";

const EXPORT_DIRECTORY_NAME = "Exports";
/** expo-print and expo-document-picker write to the other two cache subdirectories. */
const TEMPORARY_DIRECTORY_NAMES = [EXPORT_DIRECTORY_NAME, "Print", "DocumentPicker"];

/** Android selects share targets by MIME type; iOS uses the file extension. */
const MIME_TYPE_BY_EXTENSION = {
	txt: "text/plain",
	csv: "text/csv",
	json: "application/json",
	pdf: "application/pdf",
};

/** Android takes the margins from the document's `@page` rule instead. */
const IOS_PAGE_MARGINS_PT = { top: 40, right: 40, bottom: 40, left: 40 };

export function createNativeFileService(): FileService {
	return { shareTextFile, sharePdf, copyText, pickFile, deleteTemporaryFiles };
}

// A shared file is not deleted here: on Android the receiving app can read it after `shareAsync` resolves.
async function shareTextFile({ baseName, extension, chunks }: TextFile): Promise<void> {
	const file = new File(createExportDirectory(), createSafeFileName(baseName, extension));
	writeChunks(file, chunks);
	await shareAsync(file.uri, { mimeType: MIME_TYPE_BY_EXTENSION[extension] });
}

async function sharePdf({ baseName, html }: PdfDocument): Promise<void> {
	const { uri } = await printToFileAsync({ html, margins: IOS_PAGE_MARGINS_PT });
	const file = new File(createExportDirectory(), createSafeFileName(baseName, "pdf"));
	await new File(uri).move(file, { overwrite: true });
	await shareAsync(file.uri, { mimeType: MIME_TYPE_BY_EXTENSION.pdf });
}

async function copyText(text: string): Promise<void> {
	await setStringAsync(text);
}

async function pickFile(): Promise<PickedFile | null> {
	// No type filter: mail and cloud apps often report a JSON file as application/octet-stream.
	const { assets } = await getDocumentAsync();
	const asset = assets?.[0];
	if (!asset) return null;
	const file = new File(asset.uri);
	return { byteCount: file.size, readText: () => file.text() };
}

function deleteTemporaryFiles(): void {
	for (const directoryName of TEMPORARY_DIRECTORY_NAMES) {
		const directory = new Directory(Paths.cache, directoryName);
		if (directory.exists) directory.delete();
	}
}

function createExportDirectory(): Directory {
	const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
	directory.create({ idempotent: true });
	return directory;
}

function writeChunks(file: File, chunks: Iterable<string>): void {
	const encoder = new TextEncoder();
	file.create({ overwrite: true });
	const handle = file.open();
	try {
		for (const chunk of chunks) handle.writeBytes(encoder.encode(chunk));
	} finally {
		handle.close();
	}
}
