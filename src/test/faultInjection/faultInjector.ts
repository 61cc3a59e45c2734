const DRIVING_SPEED_KM_PER_HOUR = 30;

/** Applies each of `faults` when the adapter receives the command at its `commandIndex`. */
export function startFaultInjector(simulator, user, faults) {
	const { vehicle } = simulator;
	let commandCount = 0;
	let faultCount = 0;

	function applyFault({ commandIndex, ...fault }) {
		switch (fault.kind) {
			case "doubleTap":
				setTimeout(user.repeatLastTap, fault.delayMs);
				break;
			case "cancel":
				setTimeout(user.tapCancel, fault.delayMs);
				break;
			case "vehicleMoving":
				vehicle.setSpeed(DRIVING_SPEED_KM_PER_HOUR);
				break;
			case "engineStart":
				// The starter motor's voltage drop resets the adapter.
				vehicle.setEngineRunning(true);
				simulator.injectFault({ kind: "lowVoltageReset" });
				break;
			case "disconnect":
				simulator.injectFault(fault);
				setTimeout(simulator.plugIn, fault.durationMs);
				break;
			case "ignitionOff":
				simulator.injectFault(fault);
				setTimeout(() => vehicle.setIgnition(true), fault.durationMs);
				break;
			default:
				simulator.injectFault(fault);
		}
	}

	const removeListener = simulator.onCommand(() => {
		const fault = faults.find(({ commandIndex }) => commandIndex === commandCount);
		commandCount++;
		if (!fault) return;
		faultCount++;
		applyFault(fault);
	});

	return function stopFaultInjector() {
		removeListener();
		return { commandCount, faultCount };
	};
}
