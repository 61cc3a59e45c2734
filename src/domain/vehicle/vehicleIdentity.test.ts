import { buildVehicle } from "@/test/builders";
import { isIdentityUncertain } from "./vehicleIdentity";

const PATTERN = "5NPDH4AEG";
const OTHER_PATTERN = "WVWZZZAUJ";

const buildProfile = (vinPattern, protocol = "6") => ({ vinPattern, protocol, ecus: [] });

function buildEvidence({ savedPattern = null, savedProfile = null, connectedProfile, otherVehicles = [] }) {
	const vehicle = buildVehicle({ vinPattern: savedPattern });
	return { vehicle, savedProfile, connectedProfile, allVehicles: [vehicle, ...otherVehicles] };
}

it.each([
	["the first connection", { connectedProfile: buildProfile(PATTERN) }],
	["the saved pattern", { savedPattern: PATTERN, connectedProfile: buildProfile(PATTERN) }],
	["a car that never reported a VIN", { savedProfile: buildProfile(null), connectedProfile: buildProfile(null) }],
])("is certain of %s", (_description, evidence) => {
	expect(isIdentityUncertain(buildEvidence(evidence))).toBe(false);
});

it.each([
	[
		"other ECUs without a VIN",
		{
			savedProfile: buildProfile(null),
			connectedProfile: { ...buildProfile(null), ecus: [{ address: "10", supportedPids: [] }] },
		},
	],
	[
		"one of two saved cars without a VIN",
		{ savedProfile: buildProfile(null), connectedProfile: buildProfile(null), otherVehicles: [buildVehicle()] },
	],
	["another pattern", { savedPattern: PATTERN, connectedProfile: buildProfile(OTHER_PATTERN) }],
	["no VIN where one is saved", { savedPattern: PATTERN, connectedProfile: buildProfile(null) }],
	["a VIN from a car that had none", { savedProfile: buildProfile(null), connectedProfile: buildProfile(PATTERN) }],
	[
		"another protocol without a VIN",
		{ savedProfile: buildProfile(null, "3"), connectedProfile: buildProfile(null, "1") },
	],
	[
		"another saved vehicle's pattern",
		{ connectedProfile: buildProfile(PATTERN), otherVehicles: [buildVehicle({ vinPattern: PATTERN })] },
	],
])("is uncertain of %s", (_description, evidence) => {
	expect(isIdentityUncertain(buildEvidence(evidence))).toBe(true);
});
