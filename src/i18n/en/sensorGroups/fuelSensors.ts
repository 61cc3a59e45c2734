export const fuelSensors = {
	"06": {
		name: "Short-term fuel trim",
		shortName: "Short fuel trim",
		explanation: "Fuel being added (+) or taken away (−) right now to keep the mixture right, on bank 1.",
	},
	"07": {
		name: "Long-term fuel trim",
		shortName: "Long fuel trim",
		explanation:
			"The fuel correction learned over time on bank 1. Well above zero points to an air leak or weak fuel supply.",
	},
	"08": {
		name: "Short-term fuel trim, bank 2",
		shortName: "Short trim, bank 2",
		explanation: "Fuel being added (+) or taken away (−) right now on the engine's second row of cylinders.",
	},
	"09": {
		name: "Long-term fuel trim, bank 2",
		shortName: "Long trim, bank 2",
		explanation: "The fuel correction learned over time on the second row of cylinders. It should be close to bank 1.",
	},
	"0A": {
		name: "Fuel pressure",
		shortName: "Fuel pressure",
		explanation: "The pressure from the fuel pump. A drop under load points to a weak pump or blocked filter.",
	},
	"22": {
		name: "Fuel rail pressure, relative",
		shortName: "Relative fuel rail",
		explanation: "Fuel pressure at the injectors, measured against the pressure in the intake.",
	},
	"23": {
		name: "Fuel rail pressure",
		shortName: "Fuel rail pressure",
		explanation: "Fuel pressure at the injectors of a diesel or direct-injection engine. It rises with load.",
	},
	"2E": {
		name: "Fuel vapour purge valve",
		shortName: "Purge valve",
		explanation: "How far the valve that feeds fuel tank vapour to the engine is told to open.",
	},
	"2F": {
		name: "Fuel level",
		shortName: "Fuel level",
		explanation: "How full the tank is. It moves about on hills and in corners.",
	},
	"32": {
		name: "Fuel vapour pressure",
		shortName: "Vapour pressure",
		explanation: "Pressure in the fuel tank's vapour system, which the car uses to find leaks.",
	},
	"44": {
		name: "Target air-fuel mixture",
		shortName: "Target mixture",
		explanation: "The mixture the engine is aiming for: 1 is balanced, lower is rich and higher is lean.",
	},
	"52": {
		name: "Ethanol in fuel",
		shortName: "Ethanol in fuel",
		explanation: "The share of ethanol that the car finds in its fuel.",
	},
	"53": {
		name: "Fuel vapour pressure, absolute",
		shortName: "Vapour, absolute",
		explanation: "Pressure in the fuel tank's vapour system, including that of the outside air.",
	},
	"54": {
		name: "Fuel vapour pressure, wide range",
		shortName: "Vapour, wide range",
		explanation: "Pressure in the fuel tank's vapour system, from a sensor with a wider range.",
	},
	"55": {
		name: "Rear short-term fuel trim, bank 1",
		shortName: "Rear short trim",
		explanation: "A fine fuel correction made right now from the oxygen sensor after the catalytic converter.",
	},
	"56": {
		name: "Rear long-term fuel trim, bank 1",
		shortName: "Rear long trim",
		explanation: "A fine fuel correction learned over time from the oxygen sensor after the catalytic converter.",
	},
	"57": {
		name: "Rear short-term fuel trim, bank 2",
		shortName: "Rear short trim 2",
		explanation: "A fine fuel correction made right now from the oxygen sensor after the catalytic converter.",
	},
	"58": {
		name: "Rear long-term fuel trim, bank 2",
		shortName: "Rear long trim 2",
		explanation: "A fine fuel correction learned over time from the oxygen sensor after the catalytic converter.",
	},
	"59": {
		name: "Fuel rail pressure, absolute",
		shortName: "Absolute fuel rail",
		explanation: "Fuel pressure at the injectors, including that of the outside air.",
	},
	"5D": {
		name: "Fuel injection timing",
		shortName: "Injection timing",
		explanation: "When the main injection starts, relative to the top of the piston's stroke.",
	},
	"5E": { name: "Fuel use", shortName: "Fuel use", explanation: "How fast the engine is using fuel right now." },
	"6D": {
		name: "Fuel rail pressure, rail A",
		shortName: "Injector pressure",
		explanation: "Measured pressure in the first fuel rail. Too little makes the engine hard to start.",
	},
} as const;
