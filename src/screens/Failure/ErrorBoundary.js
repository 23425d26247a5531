import { Component } from 'react';

/** Shows `renderFallback(reset)` in place of children that threw. `reset` mounts them again. */
export class ErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    const { children, renderFallback } = this.props;
    const reset = () => this.setState({ hasFailed: false });
    return this.state.hasFailed ? renderFallback(reset) : children;
  }
}
