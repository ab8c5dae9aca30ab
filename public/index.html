<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#10141b" />
    <meta name="referrer" content="no-referrer" />
    <title>Stopline</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icons/icon-maskable-512.png" />
    <style>
      html {
        color-scheme: light dark;
        background-color: light-dark(#f4f6f9, #090b10);
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      /* JetBrains Mono has code ligatures, which must not join characters in a figure. */
      html,
      input {
        font-variant-ligatures: none;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Stopline needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
