import CirclePause from "lucide-react-native/icons/circle-pause";
import { type ReactNode, useEffect } from "react";
import { AdapterStatus } from "@/components/adapter/AdapterStatus";
import { Banner } from "@/components/ui/Banner";
import { Column } from "@/components/ui/Flex";
import { Screen } from "@/components/ui/Screen";
import { ScreenFrame, useScreenPadding } from "@/components/ui/ScreenFrame";
import { ScreenTitle } from "@/components/ui/ScreenTitle";
import { mergeLogBatches } from "@/domain/adapterLog/logBatch";
import { describeLineCount } from "@/domain/adapterLog/logText";
import { t } from "@/i18n";
import { joinSummary } from "@/lib/text";
import { useAppContext, useSettings, useStorageQuery } from "@/stores/hooks";
import { ClearLogButton } from "./components/ClearLogButton";
import { EmptyLog } from "./components/EmptyLog";
import { ExportButtons } from "./components/ExportButtons";
import { LogList } from "./components/LogList";

export function AdapterLogScreen(): ReactNode {
	const { adapterLog, settingsStore } = useAppContext();
	const { isLogEnabled } = useSettings();
	const padding = useScreenPadding({ isAtBottomEdge: false });
	const batches = useStorageQuery((storage) => storage.logBatches.listAll());
	useEffect(() => adapterLog.flushLog(), [adapterLog]);
	const lines = mergeLogBatches(batches);

	function enableLog(): void {
		settingsStore.updateSettings({ isLogEnabled: true });
	}

	if (lines.length === 0) {
		return (
			<Screen title={t("adapterLog.title")} headerCenter={<AdapterStatus />}>
				<EmptyLog isLogEnabled={isLogEnabled} onEnableLog={enableLog} />
			</Screen>
		);
	}

	return (
		<ScreenFrame
			headerCenter={<AdapterStatus />}
			headerRight={<ClearLogButton lineCount={lines.length} />}
			footer={<ExportButtons lines={lines} />}
		>
			<Column flex={1} style={padding}>
				<ScreenTitle
					overline={joinSummary([describeLineCount(lines.length), t("adapterLog.vinHidden")])}
					title={t("adapterLog.title")}
				/>
				<LogList
					lines={lines}
					footer={
						!isLogEnabled && (
							<Banner
								tone="neutral"
								icon={CirclePause}
								title={t("adapterLog.disabled.title")}
								message={t("adapterLog.disabled.bannerMessage")}
								action={{ label: t("adapterLog.disabled.action"), onPress: enableLog }}
							/>
						)
					}
				/>
			</Column>
		</ScreenFrame>
	);
}
