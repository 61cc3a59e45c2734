import type { CodeScan, CodeScanType } from "@/domain/codes/codeScan";
import { readCodes } from "@/obd/j1979/codeReader";
import type { AppContext } from "@/stores/appContext";
import { updateFixChecks } from "@/stores/fixCheck/fixCheckUpdates";
import { createScanStore, type ScanDefinition, type ScanStore } from "./scanStore";

export function defineCodeScan(context: AppContext, type: CodeScanType): ScanDefinition<CodeScan> {
	return {
		repository: context.storage.codeScans,
		readVehicle: ({ session, signal, onProgress }) => readCodes(session, { signal, onProgress }),
		buildScan: (metadata, reading) => ({ ...metadata, type, reading }),
		onScanUpdate: (scan) => updateFixChecks(context, scan),
	};
}

export function createCodeScanStore(context: AppContext, type: CodeScanType): ScanStore<CodeScan> {
	return createScanStore(context, defineCodeScan(context, type));
}
