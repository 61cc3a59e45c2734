import type { SelfTestScan } from "@/domain/selfTests/selfTestScan";
import { readSelfTests } from "@/obd/j1979/selfTestReader";
import type { AppContext } from "@/stores/appContext";
import { createScanStore, type ScanStore } from "./scanStore";

export function createSelfTestScanStore(context: AppContext): ScanStore<SelfTestScan> {
	return createScanStore(context, {
		repository: context.storage.selfTestScans,
		readVehicle: ({ session, signal, onProgress }) => readSelfTests(session, { signal, onProgress }),
		buildScan: (metadata, reading) => ({ ...metadata, reading }),
	});
}
