import type {RawReply} from '../http/rawReply';
import type {Scope} from '../scopes';
import {getAssetPath} from './assets';
import {html} from './html';
import type {Html} from './html';

interface PublicPage {
  title: string;
  content: Html;
  /** The output name of an entry point in `buildAssets.js`. */
  script?: string;
  status?: number;
}

/** Prefixes a route's path with that of `PUBLIC_URL`, for a server behind a proxy. */
export const getPublicPath = ({services}: Scope, path: string) =>
  new URL(services.settings.PUBLIC_URL + path).pathname;

/** The layout of every page that needs no account. */
export function renderPublicPage(scope: Scope, page: PublicPage): RawReply {
  const getAssetUrl = (name: string) =>
    getPublicPath(scope, getAssetPath(name));
  const script =
    page.script &&
    html`<script type="module" src="${getAssetUrl(page.script)}"></script>`;
  const {markup} = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${page.title} · Hallkeep</title>
        <link rel="icon" href="data:," />
        <link rel="stylesheet" href="${getAssetUrl('palette.css')}" />
        <link rel="stylesheet" href="${getAssetUrl('styles.css')}" />
        ${script}
      </head>
      <body>
        <header class="brand">Hallkeep</header>
        <main class="stack">
          ${script && html`<noscript>Turn on JavaScript to use this page.</noscript>`}
          ${page.content}
        </main>
      </body>
    </html>`;
  return {
    status: page.status,
    body: markup,
    headers: {'content-type': 'text/html; charset=utf-8'},
  };
}
