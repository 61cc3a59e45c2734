import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { SetupGuideScreen } from "@/features/adapter/SetupGuideScreen";
import { CatalogEntryScreen } from "@/features/codes/CatalogEntryScreen";
import { CodeDetailScreen } from "@/features/codes/CodeDetailScreen";
import { CodeResultsScreen } from "@/features/codes/CodeResultsScreen";
import { ScanScreen } from "@/features/scan/ScanScreen";
import { VehicleDashboardScreen } from "@/features/vehicle/VehicleDashboardScreen";
import { VehicleEditScreen } from "@/features/vehicle/VehicleEditScreen";
import type { StackParamList } from "./routes";
import { TabNavigator } from "./TabNavigator";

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
		</Stack.Navigator>
	);
}
