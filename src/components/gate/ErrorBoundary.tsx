import { Component, type PropsWithChildren, type ReactNode } from 'react';

import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import Button from '../Button';
import GateLayout from './GateLayout';

interface ErrorBoundaryState {
  hasFailed: boolean;
}

class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasFailed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasFailed: true };
  }

  render(): ReactNode {
    if (!this.state.hasFailed) {
      return this.props.children;
    }
    return (
      <GateLayout
        Icon={TriangleAlert}
        message="Something went wrong. Everything you saved is safe."
      >
        <Button
          title="Try again"
          onPress={() => this.setState({ hasFailed: false })}
        />
      </GateLayout>
    );
  }
}

export default ErrorBoundary;
