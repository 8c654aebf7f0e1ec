<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Steady</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./preview.css" />
  </head>
  <body>
    <main id="phone"></main>
    <aside id="panel" aria-label="Preview controls"></aside>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
