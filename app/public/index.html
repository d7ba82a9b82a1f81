<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="description" content="The batting order that scores the most runs." />
    <meta name="theme-color" content="#0A3D20" />
    <title>Lineup Optimizer</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* The splash screen, until the app draws itself. */
      #root:empty {
        background: #0a3d20 url('/icon.svg') center / 160px no-repeat;
      }
    </style>
  </head>
  <body>
    <noscript>Lineup Optimizer needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
