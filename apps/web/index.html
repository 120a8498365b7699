<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, interactive-widget=resizes-content"
    />
    <meta name="description" content="Share a secret. Decide when it disappears." />
    <title>Ebbkey</title>
    <script type="module" src="/src/main.tsx"></script>
  </head>
  <body>
    <div id="root"></div>
    <noscript>Ebbkey needs JavaScript to encrypt secrets in your browser.</noscript>
  </body>
</html>
