import {Component} from 'react';
import type {PropsWithChildren} from 'react';
import {EmptyState} from '../components/common';
import {useAppDispatch} from '../store/hooks';
import {snapshotsCleared} from '../store/slices/snapshotSlice';
import {useDevice} from './deviceContext';

type Props = PropsWithChildren<{onError(error: unknown): void}>;

class ErrorBoundary extends Component<Props> {
  state = {hasCrashed: false};

  static getDerivedStateFromError() {
    return {hasCrashed: true};
  }

  componentDidCatch(error: unknown) {
    this.props.onError(error);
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

export function CrashBoundary({children}: PropsWithChildren) {
  const dispatch = useAppDispatch();
  const {crashReports} = useDevice();

  function handleCrash(error: unknown) {
    crashReports.capture(error);
    // A snapshot stored by an older version could crash its screen before every refetch.
    dispatch(snapshotsCleared());
  }

  return <ErrorBoundary onError={handleCrash}>{children}</ErrorBoundary>;
}
