import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { configureTestUi } from '../../../test/configureTestUi';
import { flushUpdates } from '../../../test/flushUpdates';
import { usePagedQuery } from './usePagedQuery';

/** Each page holds one item: its own index. */
async function renderPagedQuery() {
  configureTestUi();
  const client = new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity } },
  });
  const hook = renderHook(
    (key: string) =>
      usePagedQuery({
        queryKey: [key],
        pageSize: 1,
        readPage: pageIndex => Promise.resolve([pageIndex]),
      }),
    {
      initialProps: 'first',
      wrapper: ({ children }: { children: ReactNode }) => (
        <QueryClientProvider client={client}>{children}</QueryClientProvider>
      ),
    },
  );
  await flushUpdates();
  return hook;
}

it('loads a page that is requested during a reload', async () => {
  const { result } = await renderPagedQuery();

  act(() => {
    result.current.reloadPages();
    result.current.loadNextPage();
  });
  await flushUpdates();

  expect(result.current.items).toEqual([0, 1]);
});

it('loads only the first page of a new query key', async () => {
  const { result, rerender } = await renderPagedQuery();
  act(() => result.current.loadNextPage());
  await flushUpdates();

  rerender('second');
  await flushUpdates();

  expect(result.current.items).toEqual([0]);
});
