import { FlashList, type FlashListProps } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { LAYOUT } from "@/theme/tokens";
import { Column } from "./Flex";
import { type ScreenChromeProps, ScreenFrame, useScreenPadding } from "./ScreenFrame";
import { ScreenTitle, type ScreenTitleProps } from "./ScreenTitle";

interface ListScreenProps<Item> extends ScreenChromeProps, ScreenTitleProps {
	list: FlashListProps<Item>;
	/** Shown between the title and the list. */
	children?: ReactNode;
}

/** A `Screen` whose content ends in a virtualised list. */
export function ListScreen<Item>({
	title,
	overline,
	subtitle,
	list,
	children,
	...chrome
}: ListScreenProps<Item>): ReactNode {
	const padding = useScreenPadding({ isAtBottomEdge: !chrome.footer });
	return (
		<ScreenFrame {...chrome}>
			<FlashList
				keyboardDismissMode="on-drag"
				keyboardShouldPersistTaps="handled"
				maintainVisibleContentPosition={{ disabled: true }}
				contentContainerStyle={padding}
				ListHeaderComponent={
					<Column style={{ paddingBottom: LAYOUT.gap }}>
						<ScreenTitle title={title} overline={overline} subtitle={subtitle} />
						{children}
					</Column>
				}
				{...list}
			/>
		</ScreenFrame>
	);
}
