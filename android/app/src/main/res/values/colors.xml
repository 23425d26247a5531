<resources>
  <color name="splashscreen_background">#FFFFFF</color>
  <color name="iconBackground">#00FF00</color>
  <color name="colorPrimary">#1A1A1A</color>
</resources>