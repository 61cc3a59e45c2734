import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { PortalHost } from "@rn-primitives/portal";
import { createContext, type Dispatch, type ReactNode, type SetStateAction, use, useEffect, useState } from "react";
import { View } from "react-native";

const OverlayCountSetter = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Renders sheets and dialogs above `children`, and hides `children` from screen readers while one is open. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
	const [overlayCount, setOverlayCount] = useState(0);
	return (
		<OverlayCountSetter value={setOverlayCount}>
			<BottomSheetModalProvider>
				<View collapsable={false} aria-hidden={overlayCount > 0} style={{ flex: 1 }}>
					{children}
				</View>
			</BottomSheetModalProvider>
			<PortalHost />
		</OverlayCountSetter>
	);
}

/** Counts the calling component as an open overlay while it is mounted. */
export function useOverlayRegistration(): void {
	const setOverlayCount = use(OverlayCountSetter);
	useEffect(() => {
		setOverlayCount?.((count) => count + 1);
		return () => setOverlayCount?.((count) => count - 1);
	}, [setOverlayCount]);
}
