// These functions run in the page, so each can use only its own body and the browser's globals.

export function measureScrollOverflow() {
	const scrollers = [...document.querySelectorAll("div")].filter(
		(element) => getComputedStyle(element).overflowY === "auto" && !element.closest("[aria-hidden=true]"),
	);
	return Math.max(0, ...scrollers.map((element) => element.scrollHeight - element.clientHeight));
}

/** Lists controls with no role or label, targets under 44 pt, and text that runs off the side of the screen. */
export function findLayoutProblems() {
	const MIN_TARGET_SIZE = 44;
	const problems = [];
	const listVisible = (selector) =>
		[...document.querySelectorAll(selector)].filter(
			(element) => element.offsetWidth > 0 && !element.closest("[aria-hidden=true]"),
		);
	const isInHorizontalScroller = (element) =>
		element !== null &&
		(getComputedStyle(element).overflowX === "auto" || isInHorizontalScroller(element.parentElement));

	for (const control of listVisible("button, a, input, div[tabindex='0']")) {
		const label = control.ariaLabel ?? control.textContent;
		if (!label) problems.push(`No label: ${control.outerHTML.slice(0, 120)}`);
		if (control.tagName === "DIV" && !control.role) problems.push(`No role: "${label}"`);
		if (Math.min(control.offsetWidth, control.offsetHeight) * control.currentCSSZoom < MIN_TARGET_SIZE) {
			problems.push(`Target of ${control.offsetWidth}x${control.offsetHeight}: "${label}"`);
		}
	}
	for (const text of listVisible("[dir=auto]")) {
		const isOffScreen = text.getBoundingClientRect().right > window.innerWidth;
		if (isOffScreen && !isInHorizontalScroller(text)) problems.push(`Off screen: "${text.textContent}"`);
	}
	return problems;
}

/** Imitates the phone's text size setting, which react-native-web ignores, with the limits that the app sets. */
export function scaleText(textScale) {
	const DISPLAY_FONT_SIZE = 24;
	const MAX_DISPLAY_SCALE = 1.3;

	new MutationObserver(() => {
		for (const text of document.querySelectorAll("[dir=auto]:not([style*=zoom], [role=tab] *)")) {
			const isDisplayText = Number.parseFloat(getComputedStyle(text).fontSize) >= DISPLAY_FONT_SIZE;
			text.style.zoom = isDisplayText ? Math.min(textScale, MAX_DISPLAY_SCALE) : textScale;
		}
	}).observe(document, { childList: true, subtree: true });
}
