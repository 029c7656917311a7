<resources>
  <color name="accent">#6FD3BB</color>
  <color name="background">#0E1412</color>
  <color name="splash_circle">#163630</color>
  <color name="splash_receipt">#6FD3BB</color>
  <color name="splash_row">#2F8A76</color>
  <color name="splash_detail">#06231D</color>
</resources>
