import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { ItemRow } from "@/components/ui/ItemRow";
import { Touchable } from "@/components/ui/Touchable";
import { getSensorName } from "@/domain/liveData/sensorText";
import { t } from "@/i18n";
import type { SensorPid } from "@/obd/j1979/sensorTable";
import { createThemedStyles, useThemedStyles } from "@/theme/useTheme";

interface SensorOptionProps {
	pid: SensorPid;
	isSelected: boolean;
	onToggle(): void;
}

export function SensorOption({ pid, isSelected, onToggle }: SensorOptionProps): ReactNode {
	const styles = useThemedStyles(themedStyles);
	return (
		<Touchable role="checkbox" aria-checked={isSelected} onPress={onToggle}>
			<ItemRow
				leading={
					<View style={[styles.box, isSelected && styles.selectedBox]}>
						{isSelected && <Icon icon={Check} color="textOnFill" size={17} />}
					</View>
				}
				title={getSensorName(pid)}
				subtitle={t(`sensors.${pid}.explanation`)}
			/>
		</Touchable>
	);
}

const themedStyles = createThemedStyles(({ colors }) => ({
	box: {
		width: 24,
		height: 24,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: 8,
		borderWidth: 1.5,
		borderColor: colors.textTertiary,
	},
	selectedBox: { borderColor: colors.primaryFill, backgroundColor: colors.primaryFill },
}));
