import { t } from "@/i18n";
import { findMonitor, getTestKind, type TestSystem } from "./monitors";
import type { TestRecord } from "./selfTestScan";

const SENSORS_PER_BANK = 4;

export function getSystemName(system: TestSystem): string {
	return t(`selfTests.system.${system}.name`);
}

export function getMonitorName(monitorId: string): string {
	const { kind, index } = findMonitor(monitorId) ?? { kind: "other", index: 0 };
	return t(`selfTests.monitor.${kind}`, {
		monitorId,
		number: index + 1,
		bank: Math.floor(index / SENSORS_PER_BANK) + 1,
		sensor: (index % SENSORS_PER_BANK) + 1,
	});
}

export function getTestName(record: TestRecord): string {
	return t(`selfTests.test.${getTestKind(record)}`, { testId: record.testId });
}
