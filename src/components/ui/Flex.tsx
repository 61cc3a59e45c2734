import type { ReactNode } from "react";
import { type FlexStyle, View, type ViewProps } from "react-native";
import { LAYOUT } from "@/theme/tokens";

interface FlexProps extends ViewProps {
	gap?: number;
	align?: FlexStyle["alignItems"];
	justify?: FlexStyle["justifyContent"];
	flex?: number;
}

export function Column({ gap = LAYOUT.gap, align, justify, flex, style, ...props }: FlexProps): ReactNode {
	return <View style={[{ gap, flex, alignItems: align, justifyContent: justify }, style]} {...props} />;
}

export function Row({ align = "center", wrap = false, style, ...props }: FlexProps & { wrap?: boolean }): ReactNode {
	return (
		<Column align={align} style={[{ flexDirection: "row", flexWrap: wrap ? "wrap" : "nowrap" }, style]} {...props} />
	);
}
