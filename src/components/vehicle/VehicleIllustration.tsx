import { type ReactNode, useId } from "react";
import { View } from "react-native";
import Svg, { Circle, ClipPath, Defs, Ellipse, G, LinearGradient, Path, RadialGradient, Stop } from "react-native-svg";
import type { PaintColor } from "@/domain/vehicle/vehicle";
import { PAINT_COLOR_VALUES } from "./paintColors";

const VIEW_WIDTH = 320;
const VIEW_HEIGHT = 126;
const SPOKE_ANGLES = [0, 72, 144, 216, 288];
const TRIM_COLOR = "#17181B";
const ALLOY_COLOR = "#D9DBE0";

const BODY_PATH =
	"M14 92C10 84 10 70 14 60C15 55 19 51 22 49C30 38 38 29 46 24L42 20C70 13 120 10 156 14C178 17 202 32 224 45C254 48 288 54 303 64C311 70 312 84 309 94C308 98 304 100 298 100H30C22 100 16 97 14 92Z";
const WINDOWS_PATH = "M56 44C62 35 68 27 78 24C104 19 134 18 154 21C172 24 192 36 207 48C160 49 100 47 56 44Z";
const DOOR_SEAMS_PATH = "M125 50l1 42M210 51C214 64 214 80 211 92M76 48C78 58 90 62 98 78";

interface VehicleIllustrationProps {
	paintColor: PaintColor;
	maxWidth?: number;
}

/** A car from the side, above its floor shadow. */
export function VehicleIllustration({ paintColor, maxWidth = VIEW_WIDTH }: VehicleIllustrationProps): ReactNode {
	const id = useId();
	const paint = PAINT_COLOR_VALUES[paintColor];
	return (
		<View aria-hidden style={{ width: maxWidth, maxWidth: "100%", alignSelf: "center" }}>
			<View style={{ aspectRatio: VIEW_WIDTH / VIEW_HEIGHT }}>
				<Svg width="100%" height="100%" viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}>
					<Defs>
						<LinearGradient id={`${id}gloss`} x1={0} y1={0} x2={0} y2={1}>
							<Stop offset={0} stopColor="#FFF" stopOpacity={0.34} />
							<Stop offset={0.5} stopColor="#FFF" stopOpacity={0.1} />
							<Stop offset={0.56} stopColor="#000" stopOpacity={0} />
							<Stop offset={1} stopColor="#000" stopOpacity={0.3} />
						</LinearGradient>
						<RadialGradient id={`${id}shadow`}>
							<Stop offset={0.35} stopColor="#000" stopOpacity={0.32} />
							<Stop offset={1} stopColor="#000" stopOpacity={0} />
						</RadialGradient>
						<ClipPath id={`${id}body`}>
							<Path d={BODY_PATH} />
						</ClipPath>
					</Defs>
					<Ellipse cx={160} cy={114} rx={160} ry={11} fill={`url(#${id}shadow)`} />
					<Path d={BODY_PATH} fill={paint} />
					<Path d={BODY_PATH} fill={`url(#${id}gloss)`} stroke="#000" strokeOpacity={0.08} />
					<Path d={WINDOWS_PATH} fill="#1B2030" />
					<Path d="M142 20l14 1.5l-16 27h-12z" fill="#FFF" opacity={0.1} />
					<Path d="M127 19l-2 30M82 22l-6 24" stroke={paint} strokeWidth={3.5} />
					<G clipPath={`url(#${id}body)`}>
						<Path d="M0 94H320V101H0ZM296 82H314V90H292Z" fill={TRIM_COLOR} opacity={0.85} />
						<Circle cx={70} cy={92} r={27} fill="#0B0C0E" />
						<Circle cx={250} cy={92} r={27} fill="#0B0C0E" />
						<Path d="M276 60L312 68V73L286 69Z" fill="#FFF" />
						<Path d="M10 53L40 53L34 60L10 62Z" fill="#E5372B" />
					</G>
					<Path d={DOOR_SEAMS_PATH} fill="none" stroke="#000" strokeOpacity={0.22} />
					<Path d="M134 58h13M86 56h13" stroke="#000" strokeOpacity={0.35} strokeWidth={2.6} strokeLinecap="round" />
					<Path d="M190 43c0-4 9-5 12-1l2 7h-11z" fill={paint} stroke="#000" strokeOpacity={0.2} />
					<Wheel centerX={70} />
					<Wheel centerX={250} />
				</Svg>
			</View>
		</View>
	);
}

function Wheel({ centerX }: { centerX: number }): ReactNode {
	return (
		<G transform={`translate(${centerX} 92)`}>
			<Circle r={22.5} fill={TRIM_COLOR} />
			<Circle r={14} fill="#34363C" stroke={ALLOY_COLOR} strokeWidth={2} />
			{SPOKE_ANGLES.map((angle) => (
				<Path key={angle} d="M-2 0L-3.4 -13.4H3.4L2 0Z" fill={ALLOY_COLOR} transform={`rotate(${angle})`} />
			))}
			<Circle r={2.6} fill="#34363C" stroke={ALLOY_COLOR} strokeWidth={2.3} />
		</G>
	);
}
