import { useNavigation } from "@react-navigation/native";
import { useRecordingExport } from "@/components/sharing/useRecordingExport";
import { buildClearDocument } from "@/domain/clear/clearDocument";
import { diagnoseScan } from "@/domain/codes/diagnosis";
import { buildFixCheckDocument } from "@/domain/fixCheck/fixCheckDocument";
import type { HistoryEntry } from "@/domain/history/historyEntry";
import { buildModuleScanDocument } from "@/domain/modules/moduleDocuments";
import { evaluateReadiness } from "@/domain/readiness/readiness";
import { buildReadinessDocument } from "@/domain/readiness/readinessDocument";
import { buildCodeScanDocument } from "@/domain/reports/reportDocuments";
import type { TextDocument } from "@/domain/reports/textDocument";
import { evaluateSelfTests } from "@/domain/selfTests/evaluation";
import { buildSelfTestDocument } from "@/domain/selfTests/selfTestDocument";
import { buildUsedCarDocument } from "@/domain/usedCar/usedCarDocument";
import type { Vehicle } from "@/domain/vehicle/vehicle";
import { useAppContext, useSettings } from "@/stores/hooks";
import { findPreviousSelfTestScan } from "@/stores/results/selfTestQueries";

const SCAN_ROUTES = {
	codeScan: "CodeResults",
	readinessScan: "Readiness",
	usedCarScan: "UsedCarCheck",
	moduleScan: "ModuleResults",
	selfTestScan: "SelfTests",
} as const;

interface EntryActions {
	openEntry(entry: HistoryEntry): void;
	exportEntry(entry: HistoryEntry): void;
}

export function useEntryActions(vehicle: Vehicle): EntryActions {
	const navigation = useNavigation();
	const { catalog, storage } = useAppContext();
	const settings = useSettings();
	const exportRecording = useRecordingExport();

	function openEntry({ kind, record: { id, vehicleId } }: HistoryEntry): void {
		if (kind === "clear") navigation.navigate("ClearResult", { vehicleId, clearId: id });
		else if (kind === "fixCheck") navigation.navigate("FixCheck", { vehicleId, fixCheckId: id });
		else if (kind === "recording") navigation.navigate("Recording", { vehicleId, recordingId: id });
		else navigation.navigate(SCAN_ROUTES[kind], { vehicleId, scanId: id });
	}

	function buildDocument({ kind, record }: Exclude<HistoryEntry, { kind: "recording" }>): TextDocument {
		switch (kind) {
			case "codeScan":
				return buildCodeScanDocument(diagnoseScan(record, catalog, vehicle), vehicle, settings);
			case "readinessScan": {
				const { codes } = diagnoseScan(record, catalog, vehicle);
				return buildReadinessDocument(evaluateReadiness(record, vehicle), vehicle, settings, codes);
			}
			case "usedCarScan":
				return buildUsedCarDocument(diagnoseScan(record, catalog, vehicle), vehicle, settings);
			case "clear":
				return buildClearDocument(record, vehicle, catalog, settings);
			case "fixCheck":
				return buildFixCheckDocument(record, vehicle, catalog, settings);
			case "moduleScan":
				return buildModuleScanDocument(record, vehicle);
			case "selfTestScan":
				return buildSelfTestDocument(
					evaluateSelfTests(record, findPreviousSelfTestScan(storage, record)),
					vehicle,
					settings,
				);
		}
	}

	function exportEntry(entry: HistoryEntry): void {
		if (entry.kind === "recording") void exportRecording(entry.record, vehicle);
		else navigation.navigate("TextExport", buildDocument(entry));
	}

	return { openEntry, exportEntry };
}
