<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#FDFBF7" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#1A1714" media="(prefers-color-scheme: dark)" />
    <meta name="google" content="notranslate" />
    <title>Wordsill</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/apple-touch-icon.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        overscroll-behavior: none;
      }
      body {
        overflow: hidden;
        --background: #fdfbf7;
        --text: #1c1917;
        background: var(--background);
        /* A child's long press or double click would otherwise select text. */
        -webkit-user-select: none;
        user-select: none;
      }
      /* Two colors, so that the ring shows on a control of any color. */
      :focus-visible {
        outline: 3px solid var(--text);
        outline-offset: -1px;
        box-shadow: inset 0 0 0 3px var(--background);
      }
      :where(:focus-visible) {
        border-radius: 10px;
      }
      input:focus-visible {
        outline-width: 2px;
        box-shadow: none;
      }
      [tabindex='-1']:focus-visible {
        outline: none;
        box-shadow: none;
      }
      #root {
        display: flex;
      }
      input[type='range'] {
        appearance: none;
        cursor: pointer;
        background: linear-gradient(90deg, currentColor var(--fill), var(--track-color) 0) center /
          100% 4px no-repeat;
      }
      input[type='range']::-webkit-slider-thumb {
        appearance: none;
        width: 26px;
        height: 26px;
        border-radius: 50%;
        background: #fff;
        box-shadow:
          0 0 0 1px #0002,
          0 1px 4px #0005;
      }
      @media (prefers-color-scheme: dark) {
        body {
          --background: #1a1714;
          --text: #f5f1ea;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Wordsill needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
