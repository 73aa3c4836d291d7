import { TriangleAlert } from '@icons/TriangleAlert';
import { t } from '@lorrybook/domain/language/translate';
import { Component, type ReactNode } from 'react';
import { EmptyState, Screen } from '@/components/kit';
import { reportCrash } from '@/platform/crash-reports';

interface CrashBoundaryProps {
  children: ReactNode;
}

/** Around each screen, so that Back and the tabs survive its crash, and around the app. */
export class CrashBoundary extends Component<CrashBoundaryProps, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override componentDidCatch(error: Error): void {
    reportCrash(error);
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <Screen title={t('Sorry')}>
        <EmptyState
          icon={TriangleAlert}
          title={t('This screen stopped working')}
          message={t(
            'What you saved is safe, and anything waiting to be sent is still waiting.'
          )}
          action={{
            label: t('Try again'),
            onPress: () => this.setState({ crashed: false }),
          }}
        />
      </Screen>
    );
  }
}
