import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { G, Path, Rect } from "react-native-svg";
import { getEntryAppearance } from "@/components/modules/moduleAppearance";
import { Icon } from "@/components/ui/Icon";
import { listModuleEntries, type ModuleEntry } from "@/domain/modules/moduleEntries";
import { MODULE_SYSTEMS, type ModuleReading, type ModuleSystem } from "@/domain/modules/moduleScan";
import { describeReadCount } from "@/domain/modules/moduleText";
import { t } from "@/i18n";
import { joinSummary } from "@/lib/text";
import { RADII, TONE_COLORS } from "@/theme/tokens";
import { createThemedStyles, useTheme, useThemedStyles } from "@/theme/useTheme";

const VIEW_WIDTH = 322;
const VIEW_HEIGHT = 140;
const MARKER_SIZE = 41;

const WHEEL_XS = [48, 226];
const WHEEL_YS = [5, 123];
const BODY_PATH = "M34 12H258C296 12 316 34 316 70S296 128 258 128H34C14 128 6 104 6 70S14 12 34 12Z";
const WINDOW_PATHS = [
	"M192 32L224 22C238 50 238 90 224 118L192 108C198 84 198 56 192 32Z",
	"M58 32L34 26C26 52 26 88 34 114L58 108C54 84 54 56 58 32Z",
	"M60 19H206L184 27H72ZM60 121H206L184 113H72Z",
];

const MARKER_POSITIONS: Record<ModuleSystem, { x: number; y: number }> = {
	abs: { x: 250, y: 21 },
	srs: { x: 148, y: 70 },
	steering: { x: 198, y: 42 },
	transmission: { x: 280, y: 78 },
	climate: { x: 202, y: 100 },
	hybrid: { x: 40, y: 70 },
	body: { x: 102, y: 112 },
};

/** The car from above, with a marker for each system. Without `reading`, every system shows as not checked. */
export function ModuleMap({ reading }: { reading?: ModuleReading }): ReactNode {
	const { colors } = useTheme();
	const styles = useThemedStyles(themedStyles);
	const entries = reading ? listModuleEntries(reading) : [];
	const label = joinSummary([t("modules.mapLabel"), reading && describeReadCount(reading)]);
	return (
		<View accessible role="img" aria-label={label} style={styles.frame}>
			<View style={styles.drawing}>
				<Svg width="100%" height="100%" viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}>
					<G fill={colors.textTertiary} opacity={0.5}>
						{WHEEL_XS.flatMap((x) =>
							WHEEL_YS.map((y) => <Rect key={`${x},${y}`} x={x} y={y} width={46} height={12} rx={5} />),
						)}
					</G>
					<Path d={BODY_PATH} fill={colors.inset} stroke={colors.outline} strokeWidth={2} />
					<Path d={WINDOW_PATHS.join("")} fill={colors.textTertiary} opacity={0.22} />
				</Svg>
				{MODULE_SYSTEMS.map((system) => (
					<SystemMarker key={system} system={system} entries={entries.filter((entry) => entry.system === system)} />
				))}
			</View>
		</View>
	);
}

/** Of a system's modules, one with codes decides the colour, then one that was not read. */
function SystemMarker({ system, entries }: { system: ModuleSystem; entries: ModuleEntry[] }): ReactNode {
	const { colors } = useTheme();
	const styles = useThemedStyles(themedStyles);
	const { outcome = "notChecked" } = entries.find((entry) => entry.outcome !== "read") ?? entries[0] ?? {};
	const { tone, icon } = getEntryAppearance({ system, outcome, codes: entries.flatMap(({ codes }) => codes) });
	const { foreground, background } = TONE_COLORS[tone];
	const { x, y } = MARKER_POSITIONS[system];
	return (
		<View
			style={[
				styles.marker,
				{ left: `${(100 * x) / VIEW_WIDTH}%`, top: `${(100 * y) / VIEW_HEIGHT}%`, backgroundColor: colors[background] },
			]}
		>
			<Icon icon={icon} color={foreground} size={19} />
		</View>
	);
}

const themedStyles = createThemedStyles(({ colors }) => ({
	frame: { width: VIEW_WIDTH, maxWidth: "100%", alignSelf: "center" },
	drawing: { aspectRatio: VIEW_WIDTH / VIEW_HEIGHT },
	marker: {
		position: "absolute",
		width: MARKER_SIZE,
		height: MARKER_SIZE,
		margin: -MARKER_SIZE / 2,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADII.round,
		borderWidth: 3,
		borderColor: colors.card,
	},
}));
