import { Component, type ReactNode } from "react";
import FailureScreen from "./FailureScreen";

type Props = { children: ReactNode };
type State = { failure?: { error: unknown } };

export default class ErrorBoundary extends Component<Props, State> {
	state: State = {};

	static getDerivedStateFromError(error: unknown): State {
		return { failure: { error } };
	}

	render(): ReactNode {
		const { failure } = this.state;
		return failure ? <FailureScreen error={failure.error} otherwise="unexpected" /> : this.props.children;
	}
}
