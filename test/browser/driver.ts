import { answerTo, sourceOf } from '../support/answers';
import { AFTERNOON } from '../support/storedRows';

/** Drives the exported app, and answers every request that it makes to a provider. */
export async function drive(page, appUrl) {
  const app = {
    now: AFTERNOON,
    isOffline: false,
    requests: [],
    /** By source: a route handler that replaces the usual answer. */
    answers: {},

    async open(rows = {}, path = '/') {
      await page.goto(`${appUrl}/metadata.json`);
      await page.evaluate((saved) => {
        localStorage.clear();
        Object.assign(localStorage, saved);
      }, rows);
      await app.relaunch(path);
    },
    async relaunch(path = '/') {
      await page.clock.setSystemTime(app.now);
      await page.goto(appUrl + path);
    },

    button: (name) => page.getByRole('button', { name, exact: true }),
    tab: (name) => page.getByRole('tab', { name, exact: true }),
    card: (name) => page.getByRole('region', { name, exact: true }),
    text: (text) =>
      page
        .getByText(text, { exact: true })
        .and(page.locator(':not([inert] *)'))
        .filter({ visible: true }),
    chip: () => app.button(/, change place$/),
  };

  await page.route(
    (url) => url.origin !== appUrl,
    (route) => {
      const url = new URL(route.request().url());
      app.requests.push(url);
      if (app.isOffline) return route.abort('internetdisconnected');
      const replacement = app.answers[sourceOf(url)];
      return replacement
        ? replacement(route, url)
        : route.fulfill({ json: answerTo(url, app.now) });
    },
  );
  return app;
}
