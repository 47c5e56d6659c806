<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Brim</title>
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #c9cfcc;
      }
      * {
        scrollbar-width: none;
      }
      #root {
        position: relative;
        display: flex;
        height: 100%;
        max-width: 430px;
        margin: 0 auto;
        overflow: hidden;
      }
      @media (prefers-color-scheme: dark) {
        html,
        body {
          background: #202927;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
