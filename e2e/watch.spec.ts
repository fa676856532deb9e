import { expect, test } from '@playwright/test';
import { openPreview } from './support/openPreview';

test('the Route picker keeps its scroll position behind Start', async ({
  page,
}) => {
  const { watch } = await openPreview(page, { watch: 192 });
  const routeRow = watch.getControl(/ km$/).last();
  await routeRow.evaluate(row => row.scrollIntoView({ block: 'center' }));
  await routeRow.click();
  await watch.getControl('Start').waitFor();

  await watch.pressSystemBack();

  await expect(routeRow).toBeInViewport({ ratio: 1 });
  await expect(watch.getText('Routes')).not.toBeInViewport();
});
