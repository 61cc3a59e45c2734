import { type ReactNode, useState } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { PRESS_TIMING } from "@/theme/motion";
import { useHaptics } from "@/theme/useHaptics";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const APPEARANCE = {
	idle: { opacity: 1, scale: 1 },
	pressed: { opacity: 0.75, scale: 0.98 },
	disabled: { opacity: 0.45, scale: 1 },
};

interface TouchableProps extends Omit<PressableProps, "style" | "children" | "onPress" | "onPressIn" | "onPressOut"> {
	style?: StyleProp<ViewStyle>;
	children: ReactNode;
	onPress(): void;
}

/** The base of every control: it dips while pressed and plays a haptic. */
export function Touchable({ style, onPress, role = "button", disabled, ...props }: TouchableProps): ReactNode {
	const playHaptic = useHaptics();
	const [pressState, setPressState] = useState<"idle" | "pressed">("idle");
	const { opacity, scale } = APPEARANCE[disabled ? "disabled" : pressState];
	const animatedStyle = useAnimatedStyle(() => ({
		opacity: withTiming(opacity, PRESS_TIMING),
		transform: [{ scale: withTiming(scale, PRESS_TIMING) }],
	}));

	return (
		<AnimatedPressable
			role={role}
			disabled={disabled}
			style={[style, animatedStyle]}
			onPressIn={() => setPressState("pressed")}
			onPressOut={() => setPressState("idle")}
			onPress={() => {
				playHaptic("selection");
				onPress();
			}}
			{...props}
		/>
	);
}
