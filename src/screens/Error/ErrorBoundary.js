import { Component } from "react";

import ErrorScreen from "./ErrorScreen";

// React offers error boundaries to class components only.
class ErrorBoundary extends Component {
    state = { error: null };

    static getDerivedStateFromError(error) {
        return { error };
    }

    render() {
        const { error } = this.state;
        if (!error) return this.props.children;

        return (
            <ErrorScreen
                title="Something went wrong"
                error={error}
                onRetry={() => this.setState({ error: null })}
            />
        );
    }
}

export default ErrorBoundary;
