import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import Button from './Button.js';
import EmptyState from './EmptyState.js';

function CrashNotice({ onRestart }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="construct"
      tone="warning"
      title={t('crash.title')}
      message={t('crash.message')}
    >
      <Button label={t('crash.restart')} onPress={onRestart} />
    </EmptyState>
  );
}

/** Replaces a tree that threw while rendering with a notice, and passes the error to `onError`. */
export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <CrashNotice onRestart={() => this.setState({ hasError: false })} />;
  }
}
