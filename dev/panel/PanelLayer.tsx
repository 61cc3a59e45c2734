import type { ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";

const LAYER_ID = "dev-panel";
/** A dialog is appended to the body, so the layer can be above it only if no ancestor forms a stacking context. */
const ANCESTOR_CSS = `div:has(#${LAYER_ID}) { z-index: auto; }`;

/**
 * Keeps the panel usable over a dialog, such as the one that waits for the engine to stop. In a browser, a dialog
 * disables pointer events outside itself, which "box-none" overrides, and hides everything but `aria-live` regions
 * from the accessibility tree.
 */
export function PanelLayer({ children }: { children: ReactNode }): ReactNode {
	return (
		<View id={LAYER_ID} aria-live="polite" style={styles.layer}>
			{Platform.OS === "web" && <style>{ANCESTOR_CSS}</style>}
			{children}
		</View>
	);
}

const styles = StyleSheet.create({
	layer: { position: "absolute", inset: 0, zIndex: 1, pointerEvents: "box-none" },
});
