<!doctype html>
<html lang="en-IN">
  <head>
    <meta charset="utf-8">
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    >
    <title>Lorrybook</title>
    <meta name="theme-color" content="#000000">
    <link rel="manifest" href="/app/manifest.json">
    <link rel="apple-touch-icon" href="/app/icon.png">
    <style>
      @font-face {
        font-family: Inter_500Medium;
        font-display: swap;
        src: url("/app/fonts/Inter_500Medium.woff2");
      }
      @font-face {
        font-family: Inter_700Bold;
        font-display: swap;
        src: url("/app/fonts/Inter_700Bold.woff2");
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: var(--page, #000);
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      #root:empty::after {
        content: "Opening Lorrybook…";
        margin: auto;
        color: #a6a3a0;
        font: 16px system-ui, sans-serif;
      }
      button {
        text-align: start;
      }
      input {
        text-overflow: ellipsis;
      }
      ::selection {
        background: #ff8f3f66;
      }
      textarea {
        field-sizing: content;
      }
      svg {
        flex-shrink: 0;
      }
      /* The calendar of a date row: unseen, over its arrow, or all of it for a finger. */
      input[type="date"] {
        position: absolute;
        right: -16px;
        width: 44px;
        height: 100%;
        padding: 0;
        border: 0;
        opacity: 0;
        cursor: pointer;
      }
      @media (pointer: coarse) {
        input[type="date"] {
          width: calc(100% + 16px);
        }
      }
      /* What a mouse can press lightens under it. */
      @media (hover: hover) {
        :is(button, [role="tab"], [role="radio"], [role="checkbox"], [role="switch"]):not([aria-disabled="true"]):hover::after {
          content: "";
          position: absolute;
          inset: 0;
          border-radius: inherit;
          background: #8888881f;
          pointer-events: none;
        }
      }
      :focus-visible {
        outline: 2px solid var(--focus);
        outline-offset: -2px;
      }
      /* A field shows its focus through the row that holds it. */
      :is(input, textarea, [tabindex="-1"]):focus-visible {
        outline: none;
      }
    </style>
  </head>
  <body>
    <noscript>Lorrybook needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
