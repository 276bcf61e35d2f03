import type { ReactNode } from 'react';

import { getUserMessage, type QueryError } from '../../redux/errors';
import { MessageView } from './MessageView';
import { SkeletonCards } from './Skeleton';

export interface QueryResult<Data> {
  data?: Data;
  error?: QueryError;
  isFetching: boolean;
  refetch(): unknown;
}

interface QueryStateProps<Data> {
  query: QueryResult<Data>;
  /** Wraps the skeleton and the error, for children that bring their own screen. */
  renderFrame?(content: ReactNode): ReactNode;
  children(data: Data): ReactNode;
}

/** Shows a skeleton while `query` loads, its error with a retry, or its data. */
export function QueryState<Data>({
  query,
  renderFrame = (content) => content,
  children,
}: QueryStateProps<Data>) {
  if (query.error && !query.isFetching) {
    return renderFrame(
      <MessageView
        icon="alert-circle-outline"
        tone="error"
        title="Couldn’t load this"
        message={getUserMessage(query.error)}
        action={{ label: 'Try again', onPress: query.refetch }}
      />,
    );
  }
  return query.data === undefined ? renderFrame(<SkeletonCards />) : children(query.data);
}
