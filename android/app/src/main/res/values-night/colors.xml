<resources>
  <color name="splashscreen_background">#141414</color>
  <color name="colorPrimary">#F5F5F2</color>
</resources>
