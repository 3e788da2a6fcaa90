<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="data:," />
    <title>Bekal</title>
  </head>
  <body>
    <div id="phone"><div id="app"></div></div>
    <aside id="panel"></aside>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
