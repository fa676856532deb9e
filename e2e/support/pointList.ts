import type { PhoneScreen } from './PhoneScreen';

/** The distance of a row's handle from the row's right edge. */
const HANDLE_INSET = 26;

export function getPointRows(phone: PhoneScreen) {
  return phone
    .getControl('Points', 'dialog')
    .getByRole('button', { name: /\d (m|km|mi)$/ });
}

/** Drags a row's handle down by `rowCount` rows, and leaves the mouse button pressed. */
export async function holdPointRow(
  phone: PhoneScreen,
  rowIndex: number,
  rowCount: number,
) {
  const { mouse } = phone.root.page();
  const { right, top, height } = await getPointRows(phone)
    .nth(rowIndex)
    .evaluate(row => row.getBoundingClientRect());
  const x = right - HANDLE_INSET;
  const y = top + height / 2;
  await mouse.move(x, y);
  await mouse.down();
  await mouse.move(x, y + rowCount * height, { steps: 20 });
}
