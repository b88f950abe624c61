<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <meta name="theme-color" content="#0077C8" />
    <title>Remote Rehab</title>
    <link rel="icon" href="./icon.svg" />
    <link rel="apple-touch-icon" href="/icon-square.png" />
    <link rel="stylesheet" href="./page.css" />
    <!-- With its fonts at hand, the first screen is laid out once. -->
    <link
      rel="preload"
      as="font"
      crossorigin
      href="../src/assets/fonts/IBMPlexSans-Regular.ttf"
    />
    <link
      rel="preload"
      as="font"
      crossorigin
      href="../src/assets/fonts/IBMPlexSans-Medium.ttf"
    />
    <link
      rel="preload"
      as="font"
      crossorigin
      href="../src/assets/fonts/IBMPlexSans-SemiBold.ttf"
    />
    <link rel="preload" as="font" crossorigin href="../build/icons.ttf" />
  </head>
  <body>
    <main id="app"></main>
    <script type="module" src="./main.js"></script>
  </body>
</html>
