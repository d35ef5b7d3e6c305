<!doctype html>
<html lang="tr">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#FFFFFF" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#1A1A21" media="(prefers-color-scheme: dark)" />
    <title>Garson POS</title>
    <link rel="icon" href="/icon-192.png" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="preload" as="font" href="/fonts/GarsonSans-Regular.woff2" crossorigin />
    <link rel="preload" as="font" href="/fonts/GarsonSans-SemiBold.woff2" crossorigin />
    <style>
      @font-face { font-family: GarsonSans; font-weight: 400; font-display: swap; src: url("/fonts/GarsonSans-Regular.woff2"); }
      @font-face { font-family: GarsonSans; font-weight: 600; font-display: swap; src: url("/fonts/GarsonSans-SemiBold.woff2"); }
      html, body, #root { height: 100%; }
      body { margin: 0; overflow: hidden; overscroll-behavior: none; touch-action: manipulation; background: #f2f2f0; }
      #root { display: flex; flex: 1; }
      ::selection { background: #8c78f059; }
      @media (prefers-color-scheme: dark) { body { background: #101015; } }
    </style>
  </head>
  <body>
    <noscript>Garson POS için tarayıcınızda JavaScript açık olmalıdır.</noscript>
    <div id="root"></div>
  </body>
</html>
