import { Component } from 'react';

import { EmptyState } from '~/components/EmptyState';
import { i18n } from '~/i18n';

/** A screen that fails to draw must not take the list, or paging, down with it. */
export class ScreenBoundary extends Component {
  state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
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
