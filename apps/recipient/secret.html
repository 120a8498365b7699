<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex, nofollow" />
    <meta name="referrer" content="no-referrer" />
    <meta name="format-detection" content="telephone=no" />
    <title>A secret for you · Ebbkey</title>
    <script type="module" src="./src/secret/main.tsx"></script>
  </head>
  <body>
    <noscript>Turn on JavaScript: this page decrypts the secret in your browser.</noscript>
    <div id="root"></div>
  </body>
</html>
