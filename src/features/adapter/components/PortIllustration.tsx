import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";
import { t } from "@/i18n";
import { useTheme } from "@/theme/useTheme";

const VIEW_WIDTH = 320;
const VIEW_HEIGHT = 196;
const PIN_X_POSITIONS = [206, 217, 228, 239, 250, 261, 272, 283];

/** The dashboard from the driver's seat, with the diagnostic port marked and enlarged. */
export function PortIllustration(): ReactNode {
	const { colors } = useTheme();
	return (
		<View
			accessible
			role="img"
			aria-label={t("adapter.guide.portDrawing")}
			style={{ aspectRatio: VIEW_WIDTH / VIEW_HEIGHT }}
		>
			<Svg width="100%" height="100%" viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}>
				{/* Dashboard */}
				<Path
					d="M4 52Q4 36 22 34L58 31Q66 12 112 12T166 30L300 34Q316 36 316 52V96Q316 108 302 108H196L178 132H24Q4 132 4 112Z"
					fill={colors.inset}
				/>
				{/* Vents, screen and pedals */}
				<G fill={colors.textTertiary} opacity={0.25}>
					<Rect x={16} y={50} width={26} height={16} rx={6} />
					<Rect x={204} y={46} width={78} height={36} rx={7} />
					<Rect x={204} y={89} width={36} height={9} rx={4.5} />
					<Rect x={246} y={89} width={36} height={9} rx={4.5} />
					<Path d="M110 132h4v32h-4zM146 132h4v24h-4z" />
					<Rect x={97} y={164} width={30} height={17} rx={5} />
					<Rect x={140} y={156} width={16} height={32} rx={5} />
				</G>
				{/* Steering wheel */}
				<G stroke={colors.textSecondary} fill="none" strokeLinecap="round">
					<Circle cx={112} cy={72} r={45} strokeWidth={9} />
					<Path d="M70 72H154M112 80V114" strokeWidth={11} />
				</G>
				<Rect x={92} y={58} width={40} height={32} rx={13} fill={colors.textSecondary} />
				{/* The port in place, and enlarged */}
				<Circle cx={46} cy={130} r={23} fill={colors.primary} opacity={0.16} />
				<Path
					d="M33 125H59L56 135H36Z"
					fill={colors.primary}
					stroke={colors.primary}
					strokeWidth={3}
					strokeLinejoin="round"
				/>
				<Path
					d="M68 140Q120 152 186 150"
					fill="none"
					stroke={colors.primary}
					strokeWidth={1.5}
					strokeDasharray="2 5"
					strokeLinecap="round"
				/>
				<Path
					d="M192 134H302L292 176H202Z"
					fill={colors.primaryTint}
					stroke={colors.primary}
					strokeWidth={3}
					strokeLinejoin="round"
				/>
				{PIN_X_POSITIONS.map((x) => (
					<Path key={x} d={`M${x} 143h5v7h-5zM${x} 160h5v7h-5z`} fill={colors.primary} />
				))}
			</Svg>
		</View>
	);
}
