<!doctype html>
<html lang="tr">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#7A1F1A" />
    <meta name="robots" content="noindex" />
    <title>Menü</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <noscript>Menüyü görmek için tarayıcınızda JavaScript açık olmalıdır. Garsondan basılı fiyat listesi isteyebilirsiniz.</noscript>
    <div id="root"></div>
    <script type="module" src="/src/main.tsx"></script>
  </body>
</html>
