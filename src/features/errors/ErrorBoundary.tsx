import { Component, type ReactNode } from "react";
import { CrashScreen } from "./CrashScreen";

interface ErrorBoundaryState {
	errorText: string | null;
}

export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
	state: ErrorBoundaryState = { errorText: null };

	static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
		return { errorText: String(error) };
	}

	render(): ReactNode {
		const { errorText } = this.state;
		if (errorText === null) return this.props.children;
		return <CrashScreen errorText={errorText} onRestart={() => this.setState({ errorText: null })} />;
	}
}
