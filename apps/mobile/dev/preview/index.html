<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Ebbkey phone preview</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: SchibstedGrotesk-Regular;
        src: url(/assets/assets/fonts/SchibstedGrotesk-Regular.ttf);
      }
      @font-face {
        font-family: SchibstedGrotesk-SemiBold;
        src: url(/assets/assets/fonts/SchibstedGrotesk-SemiBold.ttf);
      }
      @font-face {
        font-family: IBMPlexMono-Regular;
        src: url(/assets/assets/fonts/IBMPlexMono-Regular.ttf);
      }
      html {
        display: grid;
        height: 100%;
        background: gray;
      }
      /* The transform makes the phone-sized body the containing block of modals. */
      body {
        width: min(100vw, 430px);
        height: min(100vh, 932px);
        margin: auto;
        overflow: hidden;
        transform: translateZ(0);
        font-family: SchibstedGrotesk-Regular, sans-serif;
      }
      #root {
        display: flex;
        height: 100%;
      }
      #root:empty::before {
        margin: auto;
        color: white;
        content: 'Building the preview. The first time takes a minute.';
      }
      /* A phone draws no focus ring around a text field. */
      input,
      textarea {
        outline: none;
      }
      /* On a phone, expo-checkbox is transparent while unticked. */
      input[type='checkbox']:not(:checked) + div {
        background: none;
      }
      /* As in React Native's layout, text neither shrinks by default nor widens its box. */
      * {
        min-width: 0;
        flex-shrink: 0;
      }
    </style>
  </head>
  <body>
    <div id="root" data-api-url="%API_URL%"></div>
    <script defer src="/dev/preview/index.bundle?platform=web"></script>
  </body>
</html>
