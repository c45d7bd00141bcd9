import {useInfiniteQuery} from '@tanstack/react-query';
import type {Message} from '../../../domain/community/message';
import {useAppContext} from '../../../hooks/useAppContext';
import {useLocale} from '../../../hooks/useLocale';
import {readInboxPage} from '../../../tasks/community/readInbox';
import {formatError} from '../formatError';

interface EarlierMessages {
  messages: Message[];
  hasMore: boolean;
  isLoading: boolean;
  errorMessage: string | undefined;
  loadMore: () => void;
}

/** The pages after the cached first page. They load only on request, and are never stored. */
export function useEarlierMessages(firstCursor: string | null): EarlierMessages {
  const {t} = useLocale();
  const context = useAppContext();
  const {data, error, hasNextPage, isFetching, fetchNextPage} = useInfiniteQuery(
    {
      queryKey: ['earlierMessages', firstCursor],
      queryFn: ({pageParam}) => readInboxPage(context, pageParam),
      initialPageParam: firstCursor ?? '',
      getNextPageParam: page => page.nextCursor,
      enabled: false,
    },
    context.stores.queryClient,
  );
  return {
    messages: data?.pages.flatMap(page => page.messages) ?? [],
    hasMore: data ? hasNextPage : firstCursor !== null,
    isLoading: isFetching,
    errorMessage: error ? formatError(t, error) : undefined,
    loadMore: () => void fetchNextPage(),
  };
}
