import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { SetupGuideScreen } from "@/features/adapter/SetupGuideScreen";
import { AdapterLogScreen } from "@/features/adapterLog/AdapterLogScreen";
import { BackupScreen } from "@/features/backup/BackupScreen";
import { CarDisplayScreen } from "@/features/carDisplay/CarDisplayScreen";
import { ClearCodesScreen } from "@/features/clear/ClearCodesScreen";
import { ClearResultScreen } from "@/features/clear/ClearResultScreen";
import { CatalogEntryScreen } from "@/features/codes/CatalogEntryScreen";
import { CodeDetailScreen } from "@/features/codes/CodeDetailScreen";
import { CodeResultsScreen } from "@/features/codes/CodeResultsScreen";
import { TextExportScreen } from "@/features/export/TextExportScreen";
import { FixCheckScreen } from "@/features/fixCheck/FixCheckScreen";
import { HistoryScreen } from "@/features/history/HistoryScreen";
import { LiveDataScreen } from "@/features/liveData/LiveDataScreen";
import { SensorPickerScreen } from "@/features/liveData/SensorPickerScreen";
import { FailureReportScreen } from "@/features/modules/FailureReportScreen";
import { ModuleResultsScreen } from "@/features/modules/ModuleResultsScreen";
import { ModuleScanScreen } from "@/features/modules/ModuleScanScreen";
import { DriveGuideScreen } from "@/features/readiness/DriveGuideScreen";
import { ReadinessScreen } from "@/features/readiness/ReadinessScreen";
import { RecordingScreen } from "@/features/recording/RecordingScreen";
import { MechanicReportScreen } from "@/features/report/MechanicReportScreen";
import { ScanScreen } from "@/features/scan/ScanScreen";
import { SelfTestScanScreen } from "@/features/selfTests/SelfTestScanScreen";
import { SelfTestsScreen } from "@/features/selfTests/SelfTestsScreen";
import { HelpScreen } from "@/features/settings/HelpScreen";
import { LicensesScreen } from "@/features/settings/LicensesScreen";
import { PrivacyScreen } from "@/features/settings/PrivacyScreen";
import { UsedCarCheckScreen } from "@/features/usedCar/UsedCarCheckScreen";
import { VehicleDashboardScreen } from "@/features/vehicle/VehicleDashboardScreen";
import { VehicleEditScreen } from "@/features/vehicle/VehicleEditScreen";
import type { StackParamList } from "./routes";
import { TabNavigator } from "./TabNavigator";

/** On iOS 26, swiping back from anywhere on the screen would compete with dragging a chart. */
const CHART_SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

const Stack = createNativeStackNavigator<StackParamList>();

export function StackNavigator(): ReactNode {
	return (
		<Stack.Navigator screenOptions={{ headerShown: false }}>
			<Stack.Screen name="Tabs" component={TabNavigator} />
			<Stack.Screen name="VehicleEdit" component={VehicleEditScreen} />
			<Stack.Screen name="VehicleDashboard" component={VehicleDashboardScreen} />
			<Stack.Screen name="Scan" component={ScanScreen} />
			<Stack.Screen name="CodeResults" component={CodeResultsScreen} />
			<Stack.Screen name="CodeDetail" component={CodeDetailScreen} />
			<Stack.Screen name="CatalogEntry" component={CatalogEntryScreen} />
			<Stack.Screen name="SetupGuide" component={SetupGuideScreen} />
			<Stack.Screen name="ClearCodes" component={ClearCodesScreen} />
			<Stack.Screen name="ClearResult" component={ClearResultScreen} />
			<Stack.Screen name="FixCheck" component={FixCheckScreen} />
			<Stack.Screen name="Readiness" component={ReadinessScreen} />
			<Stack.Screen name="DriveGuide" component={DriveGuideScreen} />
			<Stack.Screen name="UsedCarCheck" component={UsedCarCheckScreen} />
			<Stack.Screen name="LiveData" component={LiveDataScreen} options={CHART_SCREEN_OPTIONS} />
			<Stack.Screen name="SensorPicker" component={SensorPickerScreen} />
			<Stack.Screen name="Recording" component={RecordingScreen} options={CHART_SCREEN_OPTIONS} />
			<Stack.Screen name="ModuleScan" component={ModuleScanScreen} />
			<Stack.Screen name="ModuleResults" component={ModuleResultsScreen} />
			<Stack.Screen name="FailureReport" component={FailureReportScreen} />
			<Stack.Screen name="SelfTestScan" component={SelfTestScanScreen} />
			<Stack.Screen name="SelfTests" component={SelfTestsScreen} />
			<Stack.Screen name="History" component={HistoryScreen} />
			<Stack.Screen name="MechanicReport" component={MechanicReportScreen} />
			<Stack.Screen name="TextExport" component={TextExportScreen} />
			<Stack.Screen name="AdapterLog" component={AdapterLogScreen} />
			<Stack.Screen name="CarDisplay" component={CarDisplayScreen} />
			<Stack.Screen name="Backup" component={BackupScreen} />
			<Stack.Screen name="Help" component={HelpScreen} />
			<Stack.Screen name="Privacy" component={PrivacyScreen} />
			<Stack.Screen name="Licenses" component={LicensesScreen} />
		</Stack.Navigator>
	);
}
