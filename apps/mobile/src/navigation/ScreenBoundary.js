import { Component } from 'react';

import { reportFailure } from '~/backend/lifecycle';
import { EmptyState } from '~/components/EmptyState';
import { i18n } from '~/i18n';

/** A screen that fails to draw must not take the list, or paging, down with it. */
export class ScreenBoundary extends Component {
  state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  componentDidCatch(error) {
    reportFailure(error);
  }

  render() {
    if (!this.state.failed) return this.props.children;
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={i18n.t('crash.title')}
        message={i18n.t('crash.message')}
        action={{ label: i18n.t('retry'), onPress: () => this.setState({ failed: false }) }}
        testID="screen-failed"
      />
    );
  }
}
