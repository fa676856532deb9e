import { startTestPhone } from '../../../test/createTestPhone';
import { createRoute } from '../../../test/factories/routes';
import type { RouteListFilter } from '../../domain/routes/routeSummary';
import type { Route } from '../../domain/routes/types';
import { listRouteSummaries } from './routeSummaryRepository';

async function listNames(
  routes: Route[],
  filter: Partial<RouteListFilter>,
  pageIndex = 0,
) {
  const { runtime } = await startTestPhone({ routes });
  const summaries = await listRouteSummaries(
    runtime.database,
    { sortOrder: 'name', tag: null, searchText: '', ...filter },
    pageIndex,
  );
  return summaries.map(summary => summary.name);
}

const createNamedRoutes = (...names: string[]) =>
  names.map(name => createRoute({ name }));

it('sorts by name, ignoring case and accents', async () => {
  expect(
    await listNames(createNamedRoutes('Zoo', 'Étang', 'alps', 'fjord'), {}),
  ).toEqual(['alps', 'Étang', 'fjord', 'Zoo']);
});

it('searches names, ignoring case and accents', async () => {
  expect(
    await listNames(createNamedRoutes('Grand Étang', 'Zoo'), {
      searchText: 'ETANG',
    }),
  ).toEqual(['Grand Étang']);
});

it('treats SQL wildcards and quotes in a search as text', async () => {
  expect(
    await listNames(createNamedRoutes("Hill's 100%", "Hill's 1000"), {
      searchText: "'s 100%",
    }),
  ).toEqual(["Hill's 100%"]);
});

it('filters by tag, ignoring case', async () => {
  const routes = [
    createRoute({ name: 'Tagged', tags: ['Trail'] }),
    createRoute({ name: 'Untagged' }),
  ];

  expect(await listNames(routes, { tag: 'trail' })).toEqual(['Tagged']);
});

it('continues the second page after the twentieth route', async () => {
  const routes = createNamedRoutes(...'ABCDEFGHIJKLMNOPQRSTUV');

  expect(await listNames(routes, {}, 1)).toEqual(['U', 'V']);
});
