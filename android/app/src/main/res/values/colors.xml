<resources>
  <color name="accent">#0D5F51</color>
  <color name="background">#F6F4EF</color>
  <color name="launcher_background">#0D5F51</color>
  <color name="splash_circle">#0D5F51</color>
  <color name="splash_receipt">#FFFFFF</color>
  <color name="splash_row">#CFE0DA</color>
  <color name="splash_detail">#0D5F51</color>
</resources>
