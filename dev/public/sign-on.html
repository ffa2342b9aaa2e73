<!doctype html>
<html lang="en">
  <title>Demarc</title>
  <p>Returning to Demarc.</p>
</html>
