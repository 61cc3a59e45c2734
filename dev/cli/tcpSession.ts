import { createConnection } from "node:net";
import { z } from "zod";
import { connectElmClient } from "@/obd/elm327/elmClient";
import { openVehicleSession, type VehicleSession } from "@/obd/j1979/vehicleSession";
import { createTcpTransport, type TcpEndpoint } from "@/services/adapterLink/tcpTransport";
import { portSchema } from "./options";

export const endpointSchema = z.object({ host: z.string().default("127.0.0.1"), port: portSchema });

/** Connects through the app's TCP transport, runs `operation` and disconnects. */
export async function runWithSession<Result>(
	endpoint: TcpEndpoint,
	operation: (session: VehicleSession) => Promise<Result>,
): Promise<Result> {
	const transport = createTcpTransport(createConnection, endpoint);
	try {
		const client = await connectElmClient({ transport, knownVersion: null, onTraffic: () => undefined });
		return await operation(await openVehicleSession(client, { cachedProfile: null }));
	} finally {
		await transport.disconnect();
	}
}
