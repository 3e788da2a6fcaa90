import type { Locator } from '@playwright/test';

/** Drags a list row from its right edge by `distance` pixels, or else to its left edge. */
export async function swipeLeft(row: Locator, distance?: number) {
  await row.hover();
  const { x, y, width, height } = await row.boundingBox();
  const { mouse } = row.page();
  const startX = x + width - 10;
  await mouse.move(startX, y + height / 2);
  await mouse.down();
  await mouse.move(startX - (distance ?? width - 20), y + height / 2, { steps: 12 });
  await mouse.up();
}
