<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        color-scheme: light dark;
      }
      body {
        overflow: hidden;
        background: light-dark(#fdfbf7, #17130f);
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Mahir needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
