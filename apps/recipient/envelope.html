<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex, nofollow" />
    <meta name="referrer" content="no-referrer" />
    <meta name="format-detection" content="telephone=no" />
    <title>Send a secret · Ebbkey</title>
    <script type="module" src="./src/envelope/main.tsx"></script>
  </head>
  <body>
    <noscript>Turn on JavaScript: this page encrypts what you send in your browser.</noscript>
    <div id="root"></div>
  </body>
</html>
