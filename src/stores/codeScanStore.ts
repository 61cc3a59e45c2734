import type { CodeScan, CodeScanType } from "@/domain/codes/codeScan";
import { readCodes } from "@/obd/j1979/codeReader";
import type { AppContext } from "./appContext";
import { createScanStore, type ScanStore } from "./scanStore";

export function createCodeScanStore(context: AppContext, type: CodeScanType): ScanStore<CodeScan> {
	return createScanStore(context, {
		repository: context.storage.codeScans,
		readVehicle: ({ session, signal, onProgress }) => readCodes(session, { signal, onProgress }),
		buildScan: (metadata, reading) => ({ ...metadata, type, reading }),
	});
}
