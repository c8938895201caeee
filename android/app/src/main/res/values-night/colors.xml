<resources>
  <color name="app_primary">#9BA1FF</color>
  <color name="app_background">#0F1220</color>
</resources>
