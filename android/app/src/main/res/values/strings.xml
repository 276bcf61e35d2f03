<resources>
  <string name="app_name">Scuffproof</string>
</resources>