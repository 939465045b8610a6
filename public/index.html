<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      @font-face {
        font-family: Figtree;
        font-weight: 400;
        font-display: swap;
        src: url(/fonts/Figtree-Regular.ttf);
      }
      @font-face {
        font-family: Figtree;
        font-weight: 600;
        font-display: swap;
        src: url(/fonts/Figtree-SemiBold.ttf);
      }
      @font-face {
        font-family: Figtree;
        font-weight: 700;
        font-display: swap;
        src: url(/fonts/Figtree-Bold.ttf);
      }
      html,
      body,
      #root {
        height: 100%;
      }
      /* The page and accent colours of src/theme.ts, for before the app has started. */
      body {
        margin: 0;
        overflow: hidden;
        background: light-dark(#e9ece7, #101512);
      }
      :where(:focus-visible) {
        outline: 2px solid light-dark(#2c5745, #93c9ac);
        outline-offset: -2px;
      }
      #root {
        display: flex;
      }
      textarea {
        field-sizing: content;
      }
      [data-swipes],
      [data-swipes] * {
        touch-action: pan-y;
      }
      [data-swipes] [data-handle] {
        touch-action: none;
        cursor: grab;
        user-select: none;
      }
    </style>
  </head>
  <body>
    <noscript>Daily Do Reminder needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
