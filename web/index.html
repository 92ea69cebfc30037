<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <meta
      name="description"
      content="An offline feet-inch-fraction and fan law calculator for sheet metal and HVAC work."
    />
    <meta
      name="theme-color"
      content="#F2F4F6"
      media="(prefers-color-scheme: light)"
    />
    <meta
      name="theme-color"
      content="#101318"
      media="(prefers-color-scheme: dark)"
    />
    <title>Trade Math</title>
    <link rel="icon" href="/icon-192.png" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <link
      rel="preload"
      as="font"
      crossorigin
      href="./fonts/Inter-Regular.woff2"
    />
    <link
      rel="preload"
      as="font"
      crossorigin
      href="./fonts/Inter-SemiBold.woff2"
    />
    <style>
      @font-face {
        font-family: Inter-Regular;
        src: url('./fonts/Inter-Regular.woff2');
      }
      @font-face {
        font-family: Inter-SemiBold;
        src: url('./fonts/Inter-SemiBold.woff2');
      }
      @font-face {
        font-family: MaterialDesignIcons;
        src: url('./fonts/MaterialDesignIcons.woff2');
      }
      html {
        color-scheme: light dark;
        background: light-dark(#f2f4f6, #101318);
        overscroll-behavior: none;
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      #root {
        display: flex;
        min-height: 500px;
      }
      [role='button'],
      [role='tab'],
      [role='radio'] {
        user-select: none;
        -webkit-user-select: none;
        -webkit-touch-callout: none;
      }
      /* Read by screen readers alone. */
      #announcer {
        position: fixed;
        top: 0;
        width: 1px;
        height: 1px;
        contain: strict;
        clip-path: inset(50%);
      }
    </style>
  </head>
  <body>
    <div id="root">
      <!-- Laid out while the scripts load, so that the fonts are ready for the keypad. The app replaces it. -->
      <div style="visibility: hidden">
        <span style="font-family: Inter-Regular, system-ui">0</span>
        <span style="font-family: Inter-SemiBold, system-ui">0</span>
        <span style="font-family: MaterialDesignIcons">&#xF0210;</span>
      </div>
    </div>
    <div id="announcer" role="status"></div>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
