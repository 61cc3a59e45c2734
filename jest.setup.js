// MMKV imports Nitro before its own JEST_WORKER_ID check selects the in-memory implementation.
jest.mock("react-native-nitro-modules", () => ({ NitroModules: {} }));

// FlashList 2.0.2's own jestSetup maps FlashList to an export that does not exist.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
	...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
	measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
	measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
	measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

// The library's mock renders a modal in place, where the real one renders it above the screens.
jest.mock("@gorhom/bottom-sheet", () => {
	const { createElement, useId } = require("react");
	const { Portal } = require("@rn-primitives/portal");
	return {
		__esModule: true,
		...require("@gorhom/bottom-sheet/mock"),
		BottomSheetModal: ({ children }) => createElement(Portal, { name: useId() }, children),
	};
});

jest.mock("react-native-keyboard-controller", () => require("react-native-keyboard-controller/jest"));
jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);

// jest-expo's mock of the native module lacks this Android function.
jest.mock("expo-haptics", () => ({ ...jest.requireActual("expo-haptics"), performAndroidHapticsAsync: jest.fn() }));

// Testing Library advances the fake clock while it waits, so this timeout is in simulated time.
require("@testing-library/react-native").configure({ asyncUtilTimeout: 15_000 });
jest.useFakeTimers();
