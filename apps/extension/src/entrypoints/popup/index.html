<!doctype html>
<html lang="en-GB" class="popup-page">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Ebbkey</title>
  </head>
  <body>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
