<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icons/apple-touch-icon.png" />
    <style>
      html {
        color-scheme: light dark;
        overscroll-behavior: none;
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      #splash {
        position: fixed;
        inset: 0;
        display: grid;
        place-content: center;
        justify-items: center;
        gap: 16px;
        padding: 24px;
        background: #ffffff;
        font-family: system-ui, sans-serif;
        text-align: center;
      }
      #splash strong {
        font-size: 24px;
        font-weight: 800;
      }
      @media (prefers-color-scheme: dark) {
        #splash {
          background: #09090b;
        }
      }
      @media (prefers-reduced-motion: no-preference) {
        #splash img {
          animation: splash-pulse 0.9s ease-in-out infinite alternate;
        }
      }
      @keyframes splash-pulse {
        to {
          transform: scale(0.92);
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <div id="splash">
      <img src="/icons/icon-192.png" width="96" height="96" alt="" />
      <strong>Blinkbench</strong>
      <noscript>
        <p>Turn on JavaScript to use Blinkbench.</p>
        <p lang="es">Activa JavaScript para usar Blinkbench.</p>
      </noscript>
    </div>
  </body>
</html>
