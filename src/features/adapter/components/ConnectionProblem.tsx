import type { ReactNode } from "react";
import { ConnectionFailureBanner } from "@/components/adapter/ConnectionFailureBanner";
import { ConnectionSteps } from "@/components/adapter/ConnectionSteps";
import { FAILED_STEP_BY_FAILURE } from "@/domain/adapter/connectionFailure";
import { useAppContext, useConnection } from "@/stores/hooks";

/** Why the latest connection failed, if it did. */
export function ConnectionProblem(): ReactNode {
	const { connectionStore } = useAppContext();
	const connection = useConnection();
	if (connection.status === "disconnected") return null;
	const link = connection.status === "connected" ? connection.vehicleLink : connection;
	if (link.status !== "failed") return null;

	return (
		<>
			<ConnectionFailureBanner
				failure={link.failure}
				onRetry={() => connectionStore.testConnection(connection.adapter)}
			/>
			<ConnectionSteps currentStep={FAILED_STEP_BY_FAILURE[link.failure]} currentState="failed" />
		</>
	);
}
