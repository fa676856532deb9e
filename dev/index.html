<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Waylark preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./page/page.css" />
  </head>
  <body>
    <div id="root"><p class="startup">Starting Waylark…</p></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
