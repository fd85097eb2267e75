<!doctype html>
<html lang="zh-Hant">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Apto</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      main {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      main {
        display: flex;
      }
      /* The app draws its own focus border. */
      input,
      textarea {
        outline: none;
      }
      #splash {
        position: fixed;
        inset: 0;
        z-index: 1;
        background: #0d112b;
      }
    </style>
  </head>
  <body>
    <div id="splash"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
