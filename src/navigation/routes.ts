import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { CodeScanType } from "@/domain/codes/codeScan";
import type { ModuleScanMode } from "@/domain/modules/moduleScan";
import type { MonitorName } from "@/domain/readiness/monitorStatus";
import type { TextDocument } from "@/domain/reports/textDocument";

export type TabParamList = {
	Garage: undefined;
	Lookup: undefined;
	Adapter: undefined;
	Settings: undefined;
};

/** Shows the saved scan `scanId` or, without one, the vehicle's current state. */
interface ScanResultParams {
	vehicleId: string;
	scanId?: string;
}

export type StackParamList = {
	Tabs: NavigatorScreenParams<TabParamList> | undefined;
	/** Adds a vehicle when `vehicleId` is absent. */
	VehicleEdit: { vehicleId?: string };
	VehicleDashboard: { vehicleId: string };
	/** Starts a scan, and then opens the result screen of its `type`. */
	Scan: { vehicleId: string; type: CodeScanType };
	CodeResults: ScanResultParams;
	CodeDetail: ScanResultParams & { code: string };
	/** The catalogue's entry for a code that no scan reported. */
	CatalogEntry: { code: string; vehicleId?: string };
	SetupGuide: undefined;
	ClearCodes: { vehicleId: string };
	ClearResult: { vehicleId: string; clearId: string };
	FixCheck: { vehicleId: string; fixCheckId?: string };
	Readiness: ScanResultParams;
	DriveGuide: { vehicleId: string; monitor: MonitorName };
	UsedCarCheck: ScanResultParams;
	/** With `code`, it starts with the sensors that are relevant to that code. */
	LiveData: { vehicleId: string; code?: string };
	SensorPicker: { vehicleId: string };
	Recording: { vehicleId: string; recordingId: string };
	ModuleScan: { vehicleId: string; mode?: ModuleScanMode };
	ModuleResults: ScanResultParams;
	FailureReport: Required<ScanResultParams>;
	SelfTestScan: { vehicleId: string };
	SelfTests: ScanResultParams;
	History: { vehicleId: string };
	MechanicReport: ScanResultParams;
	TextExport: TextDocument;
	AdapterLog: undefined;
	CarDisplay: undefined;
	Backup: undefined;
	Help: undefined;
	Privacy: undefined;
	Licenses: undefined;
};

export type StackScreenProps<Route extends keyof StackParamList> = NativeStackScreenProps<StackParamList, Route>;

declare global {
	namespace ReactNavigation {
		interface RootParamList extends StackParamList {}
	}
}
