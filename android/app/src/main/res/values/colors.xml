<resources>
  <color name="brand">#4F46E5</color>
  <color name="app_primary">#4F46E5</color>
  <color name="app_background">#F6F7FB</color>
</resources>
