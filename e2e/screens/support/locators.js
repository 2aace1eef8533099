export function findHeading(page, name) {
  return page.getByRole('heading', { name, exact: true });
}

export function findSheet(page, name) {
  return page.getByRole('dialog', { name });
}

export function findSkeleton(page) {
  return page.getByRole('progressbar', { name: 'Loading', exact: true });
}

export function findBusyButton(page) {
  return page.getByRole('button').and(page.locator('[aria-busy="true"]'));
}

/** Scrolls `locator` as close to the top of the screen as it can get, and returns it. */
export async function scrollTo(locator) {
  await locator.evaluate((element) => element.scrollIntoView());
  return locator;
}

/** The rating buttons are enabled once the card has flipped. */
export function findRatingButton(page) {
  return page.getByRole('button', { name: /^Good,/, disabled: false });
}
