<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Ringfence preview</title>
    <link rel="icon" href="data:," />
    <!-- stylesheets -->
  </head>
  <body>
    <div id="app"></div>
    <div id="simulator-root">
      <p class="sim page-loading">Loading the preview…</p>
    </div>
    <!-- scripts -->
  </body>
</html>
