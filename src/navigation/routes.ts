import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { CodeScanType } from "@/domain/codes/codeScan";

export type TabParamList = {
	Garage: undefined;
	Lookup: undefined;
	Adapter: undefined;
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
};

export type StackScreenProps<Route extends keyof StackParamList> = NativeStackScreenProps<StackParamList, Route>;

declare global {
	namespace ReactNavigation {
		interface RootParamList extends StackParamList {}
	}
}
