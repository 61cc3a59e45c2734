import type { CodeScan, CodeScanType } from "@/domain/codes/codeScan";
import { readCodes } from "@/obd/j1979/codeReader";
import type { AppContext } from "@/stores/appContext";
import { updateFixChecks } from "@/stores/fixCheck/fixCheckUpdates";
import { createScanStore, type ScanDefinition, type ScanStore } from "./scanStore";

export function defineCodeScan(context: AppContext, type: CodeScanType): ScanDefinition<CodeScan> {
	const { codeScans } = context.storage;

	/** Also runs for each partial save, so that a returned code is recorded even if the app is killed mid-scan. */
	function saveScan(scan: CodeScan): boolean {
		const isSaved = codeScans.save(scan);
		updateFixChecks(context, scan);
		return isSaved;
	}

	return {
		repository: { ...codeScans, save: saveScan },
		readVehicle: ({ session, signal, onProgress }) => readCodes(session, { signal, onProgress }),
		buildScan: (metadata, reading) => ({ ...metadata, type, reading }),
	};
}

export function createCodeScanStore(context: AppContext, type: CodeScanType): ScanStore<CodeScan> {
	return createScanStore(context, defineCodeScan(context, type));
}
