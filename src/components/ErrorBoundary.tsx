import {Component, type ReactElement, type ReactNode} from 'react';
import {detailOf} from '@/domain/problem';
import {useWords} from '@/i18n/useWords';
import {Button} from './Button';
import {EmptyState} from './EmptyState';
import {Screen} from './Screen';
import {Text} from './Text';

function Crashed({
  error,
  retry,
}: {
  error: unknown;
  retry(): void;
}): ReactElement {
  const {t} = useWords();
  return (
    <Screen within="bare">
      <EmptyState icon="alert-circle-outline" text={t('common.crashed')}>
        <Text size="small" tone="muted" selectable>
          {detailOf(error)}
        </Text>
        <Button title={t('common.retry')} onPress={retry} />
      </EmptyState>
    </Screen>
  );
}

interface State {
  error?: unknown;
}

export class ErrorBoundary extends Component<{children: ReactNode}, State> {
  state: State = {};

  static getDerivedStateFromError(error: unknown): State {
    return {error};
  }

  render(): ReactNode {
    const {error} = this.state;
    return error ? (
      <Crashed error={error} retry={() => this.setState({error: undefined})} />
    ) : (
      this.props.children
    );
  }
}
