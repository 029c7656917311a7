<resources>
  <string name="app_name">Pet Claims</string>
</resources>
