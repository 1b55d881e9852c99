import {readFile} from 'node:fs/promises';
import {join} from 'node:path';

const escaped = text => text.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&');

/** A name that is this text, or starts with it as a card's or a picker's does. */
const startingWith = name =>
  typeof name === 'string' ? new RegExp(`^${escaped(name)}($|[ :,])`) : name;

/** What a person does with the app, by the names that a screen reader would say. */
export function phoneOn(page, server, expect) {
  // The topmost sheet if one is open, or else the screen.
  const front = page.locator('#app, [aria-modal]').last();
  const control = name => {
    const named = {name: startingWith(name)};
    return ['tab', 'radio', 'checkbox']
      .reduce(
        (found, role) => found.or(front.getByRole(role, named)),
        front.getByRole('button', named),
      )
      .first();
  };
  const text = words =>
    page
      .getByText(words)
      .and(page.locator(':not([aria-hidden=true] *)'))
      .filter({visible: true});

  const phone = {
    page,
    control,
    text,
    tap: name => control(name).click(),
    openTab: name => page.getByRole('tab', {name}).click(),
    back: () => phone.tap('Back'),
    fill: (name, value) =>
      front.getByRole('textbox', {name, exact: true}).fill(value),
    search: words => front.getByRole('searchbox').fill(words),
    sees: words => expect(text(words).first()).toBeVisible(),
    seesNo: words => expect(text(words)).toHaveCount(0),

    /** Picks from a field's searchable sheet. */
    async choose(field, choice) {
      await phone.tap(`${field}:`);
      await page.getByPlaceholder('Search', {exact: true}).fill(choice);
      await phone.tap(choice);
    },

    /** Picks a `YYYY-MM-DD` day or an `HH:mm` time. */
    async pickDate(field, value) {
      await phone.tap(`${field}:`);
      await page.getByLabel('Picked value').fill(value);
      await phone.tap('Done');
    },

    /** `file` is `{name, mimeType, buffer}`. */
    async upload(name, file) {
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        phone.tap(name),
      ]);
      await chooser.setFiles(file);
    },

    /** Taps a control and returns the bytes of the file that it saves. */
    async download(name) {
      const [download] = await Promise.all([
        page.waitForEvent('download'),
        phone.tap(name),
      ]);
      return readFile(await download.path());
    },

    /** Taps a button, then the button of the same name in its confirmation sheet. */
    async confirm(name, sheetText) {
      await phone.tap(name);
      await phone.sees(sheetText);
      await phone.tap(name);
    },

    async signIn(email) {
      // The test may have just signed this user in through the API.
      await server.sql(
        'delete from rate_limits where key = $1',
        `sign_in code ${email}`,
      );
      await phone.fill('E-mail', email);
      await phone.tap('Send code');
      await phone.sees('Check your mail');
      await phone.fill('Code', server.mailbox.latestCode(email));
      await phone.sees('Workspaces');
    },

    /** Saves a picture where SCREENSHOTS names a folder. */
    async screenshot(name) {
      if (process.env.SCREENSHOTS) {
        await page.waitForTimeout(500);
        await page.screenshot({
          path: join(process.env.SCREENSHOTS, `${name}.png`),
        });
      }
    },
  };
  return phone;
}
