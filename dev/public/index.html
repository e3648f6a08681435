<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Sawmap</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* For screen readers only. */
      header h1 {
        font-size: 0;
      }
    </style>
  </head>
  <body>
    <main id="root"></main>
    <header><h1>Sawmap preview</h1></header>
  </body>
</html>
