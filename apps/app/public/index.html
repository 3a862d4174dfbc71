<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Team Gantt</title>
    <meta name="description" content="A team planner that puts a Gantt timeline inside a calendar." />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" media="(prefers-color-scheme: light)" data-scheme="light" content="#ffffff" />
    <meta name="theme-color" media="(prefers-color-scheme: dark)" data-scheme="dark" content="#14161b" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="icon" href="/icons/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icons/maskable-512.png" />
    <script src="/theme.js"></script>
    <script src="/warm-up.js" defer></script>
    <style>
      /* The theme's tokens of the same names, which must show before any script has run. */
      :root {
        --surface: light-dark(#ffffff, #14161b);
        --text: light-dark(#171a21, #eceef2);
        --arrow: light-dark(#848c9b, #737c8d);
        --accent: light-dark(#4f46e5, #9d97ff);
      }
      [data-theme='light'] {
        color-scheme: light;
      }
      [data-theme='dark'] {
        color-scheme: dark;
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
      }
      html {
        background: var(--surface);
        color: var(--text);
        caret-color: var(--accent);
        font-family: system-ui, sans-serif;
        scrollbar-color: color-mix(in srgb, var(--arrow) 60%, transparent) transparent;
        -webkit-font-smoothing: antialiased;
        -webkit-tap-highlight-color: transparent;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: thin;
      }
      /* Otherwise a line may end in the middle of a word. */
      html:lang(ja) {
        line-break: strict;
        word-break: auto-phrase;
      }
      dialog::backdrop {
        background: none;
      }
      /* No specificity, so that a component's own outline wins. Drawn inside, where no scroller clips it. */
      :where(:focus-visible) {
        outline: 2px solid var(--accent);
        outline-offset: -2px;
      }
      /* The timeline's columns would cover parts of its ring, so its selected row shows the focus. */
      [aria-activedescendant]:focus-visible {
        outline: 0;
      }
      [aria-activedescendant]:focus-visible [aria-current] {
        outline: 3px solid color-mix(in srgb, var(--accent) 35%, transparent);
        outline-offset: 3px;
      }
    </style>
  </head>
  <body>
    <noscript>Team Gantt needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
