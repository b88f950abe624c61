import i18next from 'i18next';
import {Component} from 'react';
import {EmptyState, Screen} from '../components/basics';

/** Keeps a fault in one screen from closing the app. */
export default class CrashBoundary extends Component {
  state = {hasCrashed: false};

  static getDerivedStateFromError() {
    return {hasCrashed: true};
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <Screen title={i18next.t('appName')}>
        <EmptyState
          icon="alert-circle-outline"
          title={i18next.t('crashed.title')}
          message={i18next.t('crashed.message')}
          action={{
            title: i18next.t('retry'),
            onPress: () => this.setState({hasCrashed: false}),
          }}
        />
      </Screen>
    );
  }
}
