import { CircleAlert } from '@icons/CircleAlert';
import { CloudOff } from '@icons/CloudOff';
import { t } from '@lorrybook/domain/language/translate';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Unreachable } from '@/api/errors';
import { messageOf } from '@/lib/errors';
import { usePalette } from '@/theme/appearance';
import { RADIUS, SIZE } from '@/theme/scale';
import type { Action } from './Banner';
import { Button } from './Button';
import type { Icon } from './icon';
import { Column } from './layout';
import { Body, Heading } from './text';

export interface EmptyStateProps {
  icon: Icon;
  title: string;
  message?: string;
  action?: Action & { kind?: 'primary' | 'secondary' };
}

export function EmptyState({
  icon: Glyph,
  title,
  message,
  action,
}: EmptyStateProps): ReactNode {
  return (
    <Column
      alignItems="center"
      gap="$near"
      paddingVertical="$far"
      paddingHorizontal="$margin"
    >
      <Column
        padding="$wide"
        marginBottom="$near"
        borderRadius="$pill"
        backgroundColor="$card"
      >
        <Glyph size="$iconHuge" color="$inkSoft" />
      </Column>
      <Heading aria-level={2} textAlign="center">
        {title}
      </Heading>
      {message ? (
        <Body color="$inkSoft" textAlign="center" maxWidth="$paragraph">
          {message}
        </Body>
      ) : null}
      {action && (
        <Column marginTop="$apart" minWidth="$cellXl">
          <Button {...action} />
        </Column>
      )}
    </Column>
  );
}

export function Loading(): ReactNode {
  return (
    <Column padding="$desk">
      <ActivityIndicator aria-label={t('Loading')} color={usePalette().inkSoft} />
    </Column>
  );
}

/** The outline of a list that is on its way. */
export function LoadingCards(): ReactNode {
  const bar = {
    height: SIZE.marker,
    borderRadius: RADIUS.bar,
    backgroundColor: '$raised',
  } as const;
  return (
    <Column role="progressbar" aria-label={t('Loading')} gap="$near">
      {[1, 0.7, 0.4].map((opacity) => (
        <Column
          key={opacity}
          gap="$apart"
          padding="$margin"
          borderRadius="$block"
          backgroundColor="$card"
          opacity={opacity}
        >
          <Column {...bar} width="$cellXs" />
          <Column {...bar} width="$phrase" />
          <Column {...bar} width="$cellXl" />
        </Column>
      ))}
    </Column>
  );
}

/** What the states below need of a react-query result. */
export interface QueryStatus {
  error: unknown;
  fetchStatus: 'fetching' | 'paused' | 'idle';
  refetch: () => unknown;
}

/** Stands in for data that is not here: it is on its way, it failed, or we are offline. */
export function Unavailable({
  query,
  loading = <Loading />,
}: {
  query: QueryStatus;
  loading?: ReactNode;
}): ReactNode {
  if (query.error instanceof Unreachable && query.error.reason === 'offline') {
    return (
      <EmptyState
        icon={CloudOff}
        title={t('Not saved on this device')}
        message={t('It will load as soon as you have a connection.')}
        action={{
          label: t('Try again'),
          kind: 'secondary',
          onPress: () => query.refetch(),
        }}
      />
    );
  }
  if (!query.error || query.fetchStatus === 'fetching') return loading;
  return (
    <EmptyState
      icon={CircleAlert}
      title={t('Could not load this')}
      message={messageOf(query.error)}
      action={{ label: t('Retry'), kind: 'secondary', onPress: () => query.refetch() }}
    />
  );
}

interface LoadedProps<T> {
  query: QueryStatus & { data: T | undefined };
  children: (data: T) => ReactNode;
}

/** Draws a query's data once there is any, cached or fresh. */
export function Loaded<T>({ query, children }: LoadedProps<T>): ReactNode {
  return query.data === undefined ? <Unavailable query={query} /> : children(query.data);
}
