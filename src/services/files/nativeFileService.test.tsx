import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { createNativeFileService } from "./nativeFileService";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const files = createNativeFileService();

function createCacheFile(directoryName: string, content: string) {
	const file = new File(Paths.cache, directoryName, "temporary");
	file.create({ intermediates: true });
	file.write(content);
	return file;
}

function getSharedFile() {
	return new File(jest.mocked(shareAsync).mock.lastCall[0]);
}

afterEach(() => files.deleteTemporaryFiles());

it("shares the chunks as one UTF-8 file", async () => {
	await files.shareTextFile({ baseName: "scan", extension: "txt", chunks: ["Škoda ", "90 °C"] });

	expect(await getSharedFile().text()).toBe("Škoda 90 °C");
});

it("shares from the export directory with a safe name and the MIME type", async () => {
	await files.shareTextFile({ baseName: "../a", extension: "csv", chunks: [] });

	expect(shareAsync).toHaveBeenLastCalledWith(`${Paths.cache.uri}Exports/a.csv`, { mimeType: "text/csv" });
});

it("replaces an earlier export with the same name", async () => {
	await files.shareTextFile({ baseName: "scan", extension: "txt", chunks: ["a longer first export"] });

	await files.shareTextFile({ baseName: "scan", extension: "txt", chunks: ["second"] });

	expect(await getSharedFile().text()).toBe("second");
});

it("renames the printed PDF before sharing it", async () => {
	jest.mocked(printToFileAsync).mockResolvedValue({ uri: createCacheFile("Print", "%PDF").uri, numberOfPages: 1 });

	await files.sharePdf({ baseName: "Daily report", html: "<p>P0301</p>" });

	expect([getSharedFile().name, await getSharedFile().text()]).toEqual(["Daily-report.pdf", "%PDF"]);
});

it("returns the size and text of the picked file", async () => {
	const asset = { uri: createCacheFile("DocumentPicker", "{}").uri, name: "backup.json", lastModified: 0 };
	jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });

	const pickedFile = await files.pickFile();

	expect([pickedFile?.byteCount, await pickedFile?.readText()]).toEqual([2, "{}"]);
});

it("returns null when the picker is cancelled", async () => {
	jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

	expect(await files.pickFile()).toBeNull();
});

it.each(["Exports", "Print", "DocumentPicker"])("deletes the temporary files in %s", (directoryName) => {
	const file = createCacheFile(directoryName, "P0301");

	files.deleteTemporaryFiles();

	expect(file.exists).toBe(false);
});
