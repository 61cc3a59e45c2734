import type { ReactNode } from "react";
import { View } from "react-native";
import { Bar } from "react-native-progress";
import { useReducedMotion } from "react-native-reanimated";
import { useTheme } from "@/theme/useTheme";

interface ProgressBarProps {
	/** From 0 to 1. */
	progress: number;
	/** Read by screen readers. */
	label: string;
}

export function ProgressBar({ progress, label }: ProgressBarProps): ReactNode {
	const { colors } = useTheme();
	const isMotionReduced = useReducedMotion();
	return (
		<View
			accessible
			role="progressbar"
			aria-label={label}
			aria-valuemin={0}
			aria-valuemax={100}
			aria-valuenow={Math.round(progress * 100)}
		>
			<Bar
				progress={progress}
				animated={!isMotionReduced}
				width={null}
				height={6}
				borderWidth={0}
				borderRadius={3}
				color={colors.primaryFill}
				unfilledColor={colors.outline}
			/>
		</View>
	);
}
