<!-- The hero card's colours in src/ui. -->
<resources>
  <color name="timer_widget_surface">#191A3C</color>
  <color name="timer_widget_text_secondary">#B9BCE0</color>
</resources>
