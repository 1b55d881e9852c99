import {Component} from 'react';
import type {PropsWithChildren} from 'react';
import {EmptyState} from '../components/common';
import type {CrashReports} from '../device/Device';

type Props = PropsWithChildren<{reports: CrashReports}>;

export class CrashBoundary extends Component<Props> {
  state = {hasCrashed: false};

  static getDerivedStateFromError() {
    return {hasCrashed: true};
  }

  componentDidCatch(error: unknown) {
    this.props.reports.capture(error);
  }

  render() {
    return this.state.hasCrashed ? (
      <EmptyState
        icon="alert-circle-outline"
        title="Something went wrong"
        message="Everything that you saved is safe."
        action={{
          label: 'Start again',
          onPress: () => this.setState({hasCrashed: false}),
        }}
      />
    ) : (
      this.props.children
    );
  }
}
