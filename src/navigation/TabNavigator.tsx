import { type BottomTabNavigationOptions, createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { LucideIcon } from "lucide-react-native";
import BookOpen from "lucide-react-native/icons/book-open";
import PlugZap from "lucide-react-native/icons/plug-zap";
import Settings2 from "lucide-react-native/icons/settings-2";
import Warehouse from "lucide-react-native/icons/warehouse";
import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "@/components/ui/Icon";
import { AdapterScreen } from "@/features/adapter/AdapterScreen";
import { GarageScreen } from "@/features/garage/GarageScreen";
import { LookupScreen } from "@/features/lookup/LookupScreen";
import { SettingsScreen } from "@/features/settings/SettingsScreen";
import { t } from "@/i18n";
import { TEXT_STYLES } from "@/theme/typography";
import { useHaptics } from "@/theme/useHaptics";
import { useTheme } from "@/theme/useTheme";
import type { TabParamList } from "./routes";

const TAB_BAR_HEIGHT = 60;

const Tab = createBottomTabNavigator<TabParamList>();

function getTabOptions(title: string, icon: LucideIcon): BottomTabNavigationOptions {
	return {
		title,
		tabBarIcon: ({ focused }) => <Icon icon={icon} size={24} color={focused ? "primary" : "textTertiary"} />,
	};
}

export function TabNavigator(): ReactNode {
	const { colors } = useTheme();
	const insets = useSafeAreaInsets();
	const playHaptic = useHaptics();
	return (
		<Tab.Navigator
			screenListeners={{ tabPress: () => playHaptic("selection") }}
			screenOptions={{
				headerShown: false,
				tabBarAllowFontScaling: false,
				tabBarInactiveTintColor: colors.textTertiary,
				tabBarLabelStyle: TEXT_STYLES.tab,
				tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 3 },
			}}
		>
			<Tab.Screen name="Garage" component={GarageScreen} options={getTabOptions(t("garage.title"), Warehouse)} />
			<Tab.Screen name="Lookup" component={LookupScreen} options={getTabOptions(t("lookup.title"), BookOpen)} />
			<Tab.Screen name="Adapter" component={AdapterScreen} options={getTabOptions(t("adapter.title"), PlugZap)} />
			<Tab.Screen name="Settings" component={SettingsScreen} options={getTabOptions(t("settings.title"), Settings2)} />
		</Tab.Navigator>
	);
}
