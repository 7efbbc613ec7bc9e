<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Portside preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./fonts.css" />
    <link rel="stylesheet" href="./panel.css" />
  </head>
  <body>
    <iframe
      id="phone"
      title="Portside"
      src="./app.html"
      allow="autoplay"
    ></iframe>
    <aside id="panel"></aside>
    <script type="module" src="./panel.jsx"></script>
  </body>
</html>
